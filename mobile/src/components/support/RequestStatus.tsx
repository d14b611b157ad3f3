import type { SupportStatus } from '@toptan/contract/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';

const KINDS = { open: 'outline', answered: 'solid', closed: 'soft' } as const;

export function RequestStatus({ status }: { status: SupportStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Tag label={t(`support.status.${status}`)} kind={KINDS[status]} />
    </View>
  );
}
