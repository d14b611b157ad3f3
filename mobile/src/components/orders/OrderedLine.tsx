import type { OrderLine } from '@toptan/contract/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ProductPicture } from '@/components/catalogue/ProductPicture';
import { ActionButton } from '@/components/ui/ActionButton';
import { RowText } from '@/components/ui/RowText';
import { Tag } from '@/components/ui/Tag';
import { useFormats } from '@/hooks/useFormats';

export function OrderedLine({ line, delivered }: { line: OrderLine; delivered: boolean }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const detail = [line.optionLabel, `${line.qty} × ${lira(line.unitPrice)}`].filter(Boolean).join(' · ');
  return (
    <View className="gap-2">
      <Pressable
        role="link"
        onPress={() => router.push(`/product/${line.productId}`)}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <ProductPicture photo={line.photo} categoryId={line.categoryId} className="w-14" />
        <RowText title={line.title} detail={detail} strong={false} />
      </Pressable>
      {delivered && (
        <View className="ml-[68px] self-start">
          {line.reviewed ? (
            <Tag kind="soft" label={t('orders.rated')} />
          ) : (
            <ActionButton
              compact
              kind="outline"
              icon="star"
              label={t('orders.rate')}
              onPress={() => router.push({ pathname: `/review/${line.id}`, params: { title: line.title } })}
            />
          )}
        </View>
      )}
    </View>
  );
}
