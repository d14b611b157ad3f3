import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { orderKey } from '@/lib/query-keys';
import { serverData } from '@/lib/server-data';
import { useKeptOrders } from '@/stores/order-tokens';
import { KeptOrderRow } from './KeptOrderRow';
import { TrackOrderForm } from './TrackOrderForm';

export function GuestOrders(): ReactNode {
  const { t } = useTranslation();
  const { orders } = useKeptOrders();
  const refresh = (): Promise<unknown> =>
    Promise.all(orders.map(({ id }) => serverData.refetchQueries({ queryKey: orderKey(id) })));
  return (
    <ScreenFrame label="Toptan" title={t('common.tabs.orders')} onRefresh={refresh}>
      {orders.length > 0 && (
        <Section title={t('orders.onThisPhone')}>
          <View className="-mt-3">
            {orders.map((kept) => (
              <KeptOrderRow key={kept.id} kept={kept} />
            ))}
          </View>
        </Section>
      )}
      <AppText variant="title" role="heading" aria-level={2}>
        {t('orders.track.title')}
      </AppText>
      <TrackOrderForm />
      <TextLink label={t('orders.signIn')} onPress={() => router.push('/sign-in')} className="self-center" />
    </ScreenFrame>
  );
}
