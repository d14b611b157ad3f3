import { formatIban } from '@toptan/contract/iban';
import type { Order } from '@toptan/contract/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import { OrderFact } from './OrderFact';

/** How to pay, while the order waits for a transfer. */
export function TransferDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { lira, dateTime } = useFormats();
  const { iban, accountName, transferReference, transferDeadline, amountDue } = order;
  if (!iban || !transferReference || transferDeadline === null || amountDue === null) return null;
  return (
    <Section title={t('orders.transfer.title')} className="border border-ink p-4">
      <OrderFact label={t('orders.transfer.amount')} value={lira(amountDue)} />
      <OrderFact label="IBAN" value={formatIban(iban)} copy={iban} />
      {!!accountName && <OrderFact label={t('orders.transfer.accountName')} value={accountName} copy={accountName} />}
      <OrderFact label={t('orders.transfer.reference')} value={transferReference} copy={transferReference} />
      <OrderFact label={t('orders.transfer.deadline')} value={dateTime(transferDeadline)} />
      <AppText variant="small" tone="quiet">
        {t('orders.transfer.hint')}
      </AppText>
    </Section>
  );
}
