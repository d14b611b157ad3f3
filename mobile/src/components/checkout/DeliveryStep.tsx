import { formatPhone, type Address } from '@toptan/contract/contact';
import { orderRequest } from '@toptan/contract/ordering';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '@/components/address/AddressFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormField } from '@/components/ui/FormField';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedAddresses } from '@/hooks/useSavedAddresses';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCheckout, type Delivery } from '@/stores/checkout';
import { useMember } from '@/stores/session';

const deliveryForm = orderRequest.pick({ contact: true, address: true });

export const addressLine = ({ street, district, province }: Address): string => `${street}, ${district}, ${province}`;

const asTyped = ({ recipient, phone, province, district, street }: Address): Address => ({
  recipient,
  phone: formatPhone(phone),
  province,
  district,
  street,
});

export function DeliveryStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const kept = useCheckout(({ delivery }) => delivery);
  const saved = useSavedAddresses().data ?? [];
  const name = member?.name ?? '';
  const form = useSchemaForm(deliveryForm, {
    contact: kept?.contact ?? { name, email: member?.email ?? '' },
    address: asTyped(
      kept?.address ?? saved[0] ?? { recipient: name, phone: '', province: '', district: '', street: '' },
    ),
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'address' });
  const { dialog } = useLeaveGuard(form.formState.isDirty);

  function keep(delivery: Delivery): void {
    useCheckout.setState({ delivery });
    onDone();
  }

  return (
    <ScreenFrame
      back
      label={t('checkout.step', { step: 1 })}
      title={t('checkout.delivery')}
      footer={<ActionButton label={t('checkout.continue')} onPress={form.handleSubmit(keep)} />}
    >
      <FormField
        control={control}
        name="contact.name"
        label={t('checkout.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="contact.email"
        label={t('checkout.email')}
        autoComplete="email"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Section title={t('checkout.address')}>
        {saved.map((each) => (
          <ChoiceRow
            key={each.id}
            role="radio"
            title={each.recipient}
            detail={addressLine(each)}
            checked={each.recipient === typed.recipient && addressLine(each) === addressLine(typed)}
            onPress={() => form.setValue('address', asTyped(each), { shouldValidate: true })}
          />
        ))}
        <AddressFields control={control} />
      </Section>
      {dialog}
    </ScreenFrame>
  );
}
