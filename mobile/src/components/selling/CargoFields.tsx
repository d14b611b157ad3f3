import type { CargoForm } from '@toptan/contract/seller-shipments';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';

const COMMON_COMPANIES = ['Yurtiçi Kargo', 'Aras Kargo', 'Sürat Kargo', 'PTT Kargo', 'DHL', 'UPS'];

interface CargoFieldsProps {
  form: UseFormReturn<CargoForm>;
  onSubmit: () => unknown;
}

export function CargoFields({ form: { control, setValue, setFocus }, onSubmit }: CargoFieldsProps): ReactNode {
  const { t } = useTranslation();
  const chosen = useWatch({ control, name: 'cargoCompany' });
  return (
    <>
      <FormField
        control={control}
        name="cargoCompany"
        label={t('selling.cargo.company')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('trackingNo')}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8 }}
      >
        {COMMON_COMPANIES.map((company) => (
          <Chip
            key={company}
            label={company}
            selected={company === chosen}
            onPress={() => setValue('cargoCompany', company, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ScrollView>
      <FormField
        control={control}
        name="trackingNo"
        label={t('selling.cargo.trackingNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void onSubmit()}
      />
    </>
  );
}
