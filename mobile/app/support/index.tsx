import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { supportRequestPages } from '@/api/endpoints/support';
import { RequestStatus } from '@/components/support/RequestStatus';
import { SupportGate } from '@/components/support/SupportGate';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useFormats } from '@/hooks/useFormats';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSupportAccess } from '@/hooks/useSupportAccess';

export default function SupportRoute(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { orderId, allowed, suffix } = useSupportAccess();
  const list = usePagedQuery({ ...supportRequestPages(orderId), enabled: allowed, staleTime: 0 });
  if (!allowed) return <SupportGate />;
  return (
    <ScreenFrame
      title={t('support.title')}
      back
      scroll={false}
      footer={<OnlineButton label={t('support.newRequest')} onPress={() => router.push(`/support/new${suffix}`)} />}
    >
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <ListRow
            title={item.subject}
            detail={[formats.dateTime(item.updatedAt), item.orderNumber].filter(Boolean).join(' · ')}
            trailing={<RequestStatus status={item.status} />}
            onPress={() => router.push(`/support/${item.id}${suffix}`)}
          />
        )}
        empty={<BlankSlate icon="life-buoy" title={t('support.none')} message={t('support.noneHint')} />}
      />
    </ScreenFrame>
  );
}
