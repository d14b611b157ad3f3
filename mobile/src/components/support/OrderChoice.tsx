import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { useFormats } from '@/hooks/useFormats';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { OWN_ORDER_PAGES } from '@/lib/own-orders';

interface OrderChoiceProps {
  value: number | undefined;
  onChange: (orderId: number | undefined) => void;
}

/** A member's latest orders, of which one may be chosen. An older one is asked about from its own page. */
export function OrderChoice({ value, onChange }: OrderChoiceProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { items } = usePagedQuery(OWN_ORDER_PAGES);
  const orders = items.filter((order) => !order.locked);
  if (orders.length === 0) return null;
  return (
    <View className="gap-1">
      <Eyebrow>{t('support.aboutOrder')}</Eyebrow>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2">
          {orders.map(({ id, number, createdAt }) => (
            <Chip
              key={id}
              role="checkbox"
              label={`${number} · ${formats.date(createdAt)}`}
              selected={id === value}
              onPress={() => onChange(id === value ? undefined : id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
