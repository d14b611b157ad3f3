import { router } from 'expo-router';
import { useEffect } from 'react';
import { translator } from '@/lib/i18n';
import { notifyOfOrder, onNotificationTap } from '@/lib/local-notifications';
import { notifier, type OrderUpdate } from '@/lib/notifier';
import { showOrder } from '@/lib/own-orders';
import { useMemberId } from '@/stores/session';

function announce({ order, news }: OrderUpdate): void {
  showOrder(order);
  if (news.length === 0) return;
  const lines = news.map(({ storeName, status, cargoCompany, trackingNo }) => {
    const tracking = status === 'shipped' ? ` (${cargoCompany} ${trackingNo})` : '';
    return `${storeName}: ${translator.t(`orders.status.${status}`)}${tracking}`;
  });
  const title = translator.t('orders.numbered', { number: order.number });
  notifyOfOrder(order.id, title, lines.join('\n')).catch(() => undefined);
}

/** Keeps the buyer's orders live on every screen, and notifies of their changes. */
export function useOrderWatch(): void {
  const memberId = useMemberId();
  useEffect(() => notifier.onOrderUpdate(announce), [memberId]);
  useEffect(() => onNotificationTap((orderId) => router.push(`/order/${orderId}`)), []);
}
