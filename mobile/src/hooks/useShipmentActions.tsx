import { cargoForm, type CargoForm, type SellerShipment } from '@toptan/contract/seller-shipments';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { cancelAsSeller, correctCargo, handToCargo } from '@/api/endpoints/seller-shipments';
import { showToast } from '@/stores/toast';
import { useConfirm } from './useConfirm';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';
import { useShipmentChange } from './useSellerShipments';

export interface ShipmentActions {
  form: UseFormReturn<CargoForm>;
  /** What the cargo form is for, while it is shown. */
  purpose: 'ship' | 'correct' | undefined;
  busy: boolean;
  error: unknown;
  submit: () => Promise<void>;
  startCorrecting: () => void;
  stopCorrecting: () => void;
  cancel: () => Promise<void>;
  dialogs: ReactNode;
}

/** What a seller can do with a shipment: ship it, correct its tracking, or cancel it. */
export function useShipmentActions(id: number, shipment: SellerShipment | undefined): ShipmentActions {
  const { t } = useTranslation();
  const form = useSchemaForm(cargoForm, { cargoCompany: '', trackingNo: '' });
  const change = useShipmentChange(id);
  const [correcting, setCorrecting] = useState(false);
  const { confirm, dialog } = useConfirm();

  const waiting = shipment?.status === 'new';
  const purpose = waiting ? 'ship' : correcting && shipment?.status === 'shipped' ? 'correct' : undefined;
  const guard = useLeaveGuard(form.formState.isDirty && !!purpose);

  function send(request: () => Promise<SellerShipment>, confirmation: string): void {
    if (change.isPending) return;
    change.mutate(request, {
      onSuccess() {
        setCorrecting(false);
        showToast(confirmation);
      },
    });
  }

  return {
    form,
    purpose,
    busy: change.isPending,
    error: change.error,
    submit: form.handleSubmit((cargo) =>
      waiting
        ? send(() => handToCargo(id, cargo), t('selling.cargo.shipped'))
        : send(() => correctCargo(id, cargo), t('selling.cargo.corrected')),
    ),
    startCorrecting() {
      form.reset({ cargoCompany: shipment?.cargoCompany ?? '', trackingNo: shipment?.trackingNo ?? '' });
      change.reset();
      setCorrecting(true);
    },
    stopCorrecting() {
      change.reset();
      setCorrecting(false);
    },
    async cancel() {
      const confirmed = await confirm({
        title: t('selling.cancel.title'),
        message: t('selling.cancel.message'),
        confirmLabel: t('selling.cancel.confirm'),
        cancelLabel: t('selling.cancel.keep'),
        destructive: true,
      });
      if (confirmed) send(() => cancelAsSeller(id), t('selling.cancel.done'));
    },
    dialogs: (
      <>
        {dialog}
        {guard.dialog}
      </>
    ),
  };
}
