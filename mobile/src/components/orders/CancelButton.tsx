import { useMutation } from '@tanstack/react-query';
import type { Order, OrderShipment } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelOrder, cancelShipment } from '@/api/endpoints/orders';
import { refusalIn } from '@/api/failure';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormats } from '@/hooks/useFormats';
import { showOrder } from '@/lib/own-orders';
import { listKey, orderKey, productKey } from '@/lib/query-keys';
import { reload } from '@/lib/reload';
import { serverData } from '@/lib/server-data';
import { showToast } from '@/stores/toast';

/** Cancels one paid shipment or, given none, the whole unpaid order. */
export function CancelButton({ order, shipment }: { order: Order; shipment?: OrderShipment }): ReactNode {
  const { t } = useTranslation();
  const { lira } = useFormats();
  const { confirm, dialog } = useConfirm();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => (shipment ? cancelShipment(order.id, shipment.id) : cancelOrder(order.id)),
    async onSuccess(cancelled) {
      await serverData.cancelQueries({ queryKey: orderKey(order.id) });
      showOrder(cancelled);
      const products = order.shipments.flatMap(({ lines }) => lines.map(({ productId }) => productKey(productId)));
      reload(listKey(), ...products);
    },
    onError(failure) {
      if (!refusalIn(failure, 'WRONG_STATE')) return;
      // The newer state takes this button away, so the message can't stand beside it.
      showToast(t('orders.cancel.tooLate'));
      reload(orderKey(order.id));
    },
  });
  const question = shipment
    ? {
        title: t('orders.cancel.shipmentTitle'),
        message: t('orders.cancel.shipmentMessage', { store: shipment.storeName, amount: lira(shipment.total) }),
      }
    : { title: t('orders.cancel.orderTitle'), message: t('orders.cancel.orderMessage') };
  async function ask(): Promise<void> {
    const labels = { confirmLabel: t('orders.cancel.confirm'), cancelLabel: t('orders.cancel.keep') };
    if (await confirm({ ...question, ...labels, destructive: true })) mutate();
  }
  return (
    <>
      {!refusalIn(error, 'WRONG_STATE') && <FailureNotice error={error} />}
      <OnlineButton
        compact
        kind="danger"
        label={t(shipment ? 'orders.cancel.shipment' : 'orders.cancel.order')}
        busy={isPending}
        onPress={ask}
      />
      {dialog}
    </>
  );
}
