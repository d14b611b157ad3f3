import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SellerShipmentDetail } from '@/components/selling/SellerShipmentDetail';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useSellerShipment } from '@/hooks/useSellerShipments';
import { useShipmentActions } from '@/hooks/useShipmentActions';
import { idFromRoute } from '@/lib/navigation';

export default function SellerShipmentScreen(): ReactNode {
  const { t } = useTranslation();
  const id = idFromRoute(useLocalSearchParams().id);
  const query = useSellerShipment(id);
  const actions = useShipmentActions(id, query.data);
  const { purpose, error, form } = actions;
  // The fields and their errors may be below the fold.
  const incomplete = !!purpose && Object.keys(form.formState.errors).length > 0;

  const footer = (
    <>
      {incomplete ? <Notice kind="error" text={t('selling.cargo.incomplete')} /> : <FailureNotice error={error} />}
      {purpose && (
        <OnlineButton label={t(`selling.cargo.submit.${purpose}`)} busy={actions.busy} onPress={actions.submit} />
      )}
    </>
  );
  return (
    <ScreenFrame
      label={t('selling.shipment.label')}
      title={`#${id}`}
      back={() => router.dismissTo('/seller')}
      onRefresh={query.refetch}
      footer={purpose || error ? footer : undefined}
    >
      <Loaded query={query}>{(shipment) => <SellerShipmentDetail shipment={shipment} actions={actions} />}</Loaded>
      {actions.dialogs}
    </ScreenFrame>
  );
}
