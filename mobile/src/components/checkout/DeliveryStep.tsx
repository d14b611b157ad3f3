import { MAX_ADDRESSES } from '@toptan/contract/addresses';
import { orderRequest } from '@toptan/contract/ordering';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailField } from '@/components/account/EmailField';
import { AddressFields } from '@/components/address/AddressFields';
import { RowBones } from '@/components/skeletons/RowBones';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedAddresses } from '@/hooks/useSavedAddresses';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { isSameAddress, typedAddress } from '@/lib/address';
import { choose, useCheckout } from '@/stores/checkout';
import { useMember } from '@/stores/session';
import { AddressChoice } from './AddressChoice';
import { StepFrame } from './StepFrame';

const deliveryForm = orderRequest.pick({ contact: true, address: true });

export function DeliveryStep({ problem, onDone }: { problem?: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { delivery: kept, addressToBook = true } = useCheckout(({ choices }) => choices);
  const { data: book = [], isLoading } = useSavedAddresses();
  const keptInBook = kept && book.find((each) => isSameAddress(each, kept.address));
  const form = useSchemaForm(deliveryForm, {
    contact: kept?.contact ?? { name: member?.name ?? '', email: member?.email ?? '' },
    address: typedAddress(keptInBook ? undefined : kept?.address, member),
  });
  const { control, formState } = form;
  const { dialog } = useLeaveGuard(formState.isDirty);

  // Until the buyer picks, it is the address they gave last time or else the newest. Null is one that they type.
  const [pickedId, pick] = useState<number | null>();
  const suggested = formState.dirtyFields.address ? undefined : kept ? keptInBook : book[0];
  const saved = pickedId === undefined ? suggested : book.find(({ id }) => id === pickedId);
  const mayBook = !!member && book.length < MAX_ADDRESSES;

  function suggestRecipient(): void {
    const { contact, address } = form.getValues();
    if (contact.name && !address.recipient) form.setValue('address.recipient', contact.name, { shouldValidate: true });
  }

  function submit(): Promise<void> {
    if (saved) form.setValue('address', typedAddress(saved));
    return form.handleSubmit((delivery) => {
      choose({ delivery, addressToBook: !saved && mayBook ? addressToBook : undefined });
      onDone();
    })();
  }

  const footer = (
    <>
      {problem && <Notice kind="error" text={problem} />}
      <ActionButton label={t('checkout.continue')} disabled={isLoading} onPress={submit} />
    </>
  );
  return (
    <StepFrame step="delivery" footer={footer}>
      <FormField
        control={control}
        name="contact.name"
        label={t('account.entry.name')}
        autoComplete="name"
        autoCapitalize="words"
        onBlur={suggestRecipient}
      />
      <EmailField control={control} name="contact.email" label={t('account.entry.email')} />
      <View className="gap-4 border-t border-hairline pt-5">
        <AppText variant="price" role="heading" aria-level={2}>
          {t('checkout.address')}
        </AppText>
        {isLoading && <RowBones rows={2} />}
        {book.length > 0 && <AddressChoice book={book} chosenId={saved?.id ?? null} onPick={pick} />}
        {!isLoading && !saved && (
          <>
            <AddressFields control={control} />
            {mayBook && (
              <ChoiceRow
                role="checkbox"
                title={t('checkout.addressToBook')}
                checked={addressToBook}
                onPress={() => choose({ addressToBook: !addressToBook })}
              />
            )}
          </>
        )}
      </View>
      {dialog}
    </StepFrame>
  );
}
