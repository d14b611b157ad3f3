import { useMutation } from '@tanstack/react-query';
import { MAX_QUERY_LENGTH } from '@toptan/contract/search';
import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { fetchSearchPage } from '@/api/endpoints/search';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { searchAddress } from '@/lib/search-address';
import { CameraRefused } from './CameraRefused';

const SHOP_BARCODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

/** The trailing space says that the code is whole, and not the start of a longer one. */
const queryFor = (code: string): string => `${code.slice(0, MAX_QUERY_LENGTH - 1)} `;

/** Scans a barcode. One match opens its product, and several open as a list. */
export function ScanView(): ReactNode {
  const { t } = useTranslation();
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [torch, setTorch] = useState(false);
  const lookup = useMutation({ mutationFn: (code: string) => fetchSearchPage({ q: queryFor(code) }) });
  const lastCode = useRef('');
  const openProduct = useOpenProduct('replace');

  useEffect(() => {
    const returned = AppState.addEventListener('change', (state) => state === 'active' && void checkPermission());
    return () => returned.remove();
  }, [checkPermission]);

  function find(code: string): void {
    lastCode.current = code;
    lookup.mutate(code, {
      onSuccess({ items: [first], total }) {
        if (total > 1) router.dismissTo(searchAddress({ q: queryFor(code) }));
        else if (first) openProduct(first);
      },
    });
  }

  const frame = { back: true, label: t('common.tabs.search'), title: t('search.scan.title') };
  if (!permission?.granted) return <ScreenFrame {...frame}>{permission && <CameraRefused />}</ScreenFrame>;

  const unknown = lookup.data?.total === 0 && t('search.scan.unknown', { code: lookup.variables });
  return (
    <ScreenFrame
      {...frame}
      scroll={false}
      aside={
        <GlyphButton
          icon="zap"
          fill={torch ? 'ink' : 'wash'}
          label={t('search.scan.torch')}
          aria-selected={torch}
          onPress={() => setTorch(!torch)}
        />
      }
      footer={
        lookup.error ? (
          <FailureNotice error={lookup.error} onRetry={() => find(lastCode.current)} />
        ) : (
          <Notice text={unknown || t(lookup.isPending ? 'common.loading' : 'search.scan.hint')} />
        )
      }
    >
      <CameraView
        testID="camera"
        style={StyleSheet.absoluteFill}
        enableTorch={torch}
        barcodeScannerSettings={SHOP_BARCODES}
        // The camera reports a code many times a second for as long as it is in view.
        onBarcodeScanned={({ data }) => data.trim() !== '' && data !== lastCode.current && find(data)}
      />
      <View pointerEvents="none" className="flex-1 items-center justify-center">
        <View className="h-40 w-4/5 max-w-sm border-2 border-white" />
      </View>
    </ScreenFrame>
  );
}
