import type { ReactNode } from 'react';
import { GuestOrders } from '@/components/orders/GuestOrders';
import { MemberOrders } from '@/components/orders/MemberOrders';
import { useMember } from '@/stores/session';

export default function OrdersTab(): ReactNode {
  const member = useMember();
  return member ? <MemberOrders key={member.id} /> : <GuestOrders />;
}
