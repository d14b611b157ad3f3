import { CATEGORY_IDS } from '@toptan/contract/categories';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import type { ProductFormState } from '@/hooks/useProductEditor';

export function CategoryField({ control }: Pick<ProductFormState, 'control'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  return (
    <Section title={t('listing.category')}>
      <View role="radiogroup" aria-label={t('listing.category')} className="-mt-2 flex-row flex-wrap gap-x-2">
        {CATEGORY_IDS.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={formats.category(id)}
            selected={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
      </View>
      <FieldError text={fieldState.error?.message} />
    </Section>
  );
}
