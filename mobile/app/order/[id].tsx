import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderDetail } from '@/components/orders/OrderDetail';
import { ActionButton } from '@/components/ui/ActionButton';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFormats } from '@/hooks/useFormats';
import { useOrder } from '@/hooks/useOrder';
import { idFromRoute } from '@/lib/navigation';
import { orderListKey } from '@/lib/query-keys';
import { reload } from '@/lib/reload';

export default function OrderRoute(): ReactNode {
  const { t } = useTranslation();
  const { date } = useFormats();
  const { id, placed } = useLocalSearchParams();
  const query = useOrder(idFromRoute(id), { live: true });
  const order = query.data;
  const justPlaced = placed === '1' && !!order && order.status !== 'cancelled';

  const status = order?.status;
  useEffect(() => reload(orderListKey()), [status]);

  return (
    <ScreenFrame
      back={placed ? () => router.dismissTo('/orders') : true}
      label={justPlaced ? t('orders.thanks') : order && date(order.createdAt)}
      title={t(justPlaced ? 'orders.placed' : 'orders.order')}
      onRefresh={query.refetch}
      footer={justPlaced && <ActionButton label={t('orders.keepShopping')} onPress={() => router.dismissTo('/')} />}
    >
      <Loaded query={query}>{(loaded) => <OrderDetail order={loaded} justPlaced={justPlaced} />}</Loaded>
    </ScreenFrame>
  );
}
