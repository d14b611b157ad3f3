import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { showToast } from '@/stores/toast';

interface OrderFactProps {
  label: string;
  value: string;
  /** Adds a button that copies this text. */
  copy?: string;
}

export function OrderFact({ label, value, copy }: OrderFactProps): ReactNode {
  const { t } = useTranslation();
  async function copyText(text: string): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(t(copied ? 'orders.copied' : 'orders.notCopied'));
  }
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <AppText variant="small" tone="quiet">
          {label}
        </AppText>
        <AppText variant="strong" selectable>
          {value}
        </AppText>
      </View>
      {!!copy && (
        <GlyphButton icon="copy" label={t('orders.copy', { label })} onPress={() => copyText(copy)} className="-mr-2" />
      )}
    </View>
  );
}
