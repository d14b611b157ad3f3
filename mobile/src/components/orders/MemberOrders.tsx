import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { PageSheet } from '@/components/ui/PageSheet';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { OWN_ORDER_PAGES } from '@/lib/own-orders';
import { useKeptOrders } from '@/stores/order-tokens';
import { KeptOrderRow } from './KeptOrderRow';
import { OrderRow } from './OrderRow';
import { TrackOrderForm } from './TrackOrderForm';
import { UnlockSheet } from './UnlockSheet';

export function MemberOrders(): ReactNode {
  const { t } = useTranslation();
  const list = usePagedQuery(OWN_ORDER_PAGES);
  const [tracking, setTracking] = useState(false);
  const [unlocking, setUnlocking] = useState<number>();
  const others = useKeptOrders().orders.filter((kept) => !list.items.some(({ id }) => id === kept.id));

  const onThisPhone = others.length > 0 && (
    <Section title={t('orders.onThisPhone')} className="mt-6">
      {others.map((kept) => (
        <KeptOrderRow key={kept.id} kept={kept} />
      ))}
    </Section>
  );
  const noOrders = (
    <BlankSlate
      icon="package"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
      action={{ label: t('orders.empty.action'), onPress: () => router.navigate('/search') }}
    />
  );
  return (
    <ScreenFrame
      label="Toptan"
      title={t('common.tabs.orders')}
      scroll={false}
      aside={<TextLink label={t('orders.track.title')} onPress={() => setTracking(true)} />}
    >
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <OrderRow
            order={item}
            onPress={() => (item.locked ? setUnlocking(item.id) : router.push(`/order/${item.id}`))}
          />
        )}
        empty={onThisPhone || noOrders}
        end={onThisPhone}
      />
      {tracking && (
        <PageSheet title={t('orders.track.title')} onClose={() => setTracking(false)}>
          <TrackOrderForm onFound={() => setTracking(false)} />
        </PageSheet>
      )}
      {unlocking !== undefined && <UnlockSheet orderId={unlocking} onClose={() => setUnlocking(undefined)} />}
    </ScreenFrame>
  );
}
