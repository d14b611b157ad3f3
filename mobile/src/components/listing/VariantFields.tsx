import { MAX_VARIANTS } from '@toptan/contract/listing';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import type { ProductFormState } from '@/hooks/useProductEditor';
import { BLANK_VARIANT } from '@/lib/product-draft';
import { FigureFields } from './FigureFields';

export function VariantFields({ control }: Pick<ProductFormState, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'variants' });
  const several = fields.length > 1;
  return (
    <Section title={t('listing.variants')}>
      {fields.map(({ id }, at) => (
        <View key={id} className="gap-3 border border-hairline p-3">
          <FormField
            control={control}
            name={`variants.${at}.optionLabel`}
            label={t('listing.option', { number: at + 1 })}
            hint={several ? undefined : t('listing.optionHint')}
          />
          <FigureFields control={control} price={`variants.${at}.price`} stock={`variants.${at}.stock`} />
          {several && (
            <TextLink
              label={t('listing.removeOption', { number: at + 1 })}
              onPress={() => remove(at)}
              className="-my-2 self-start"
            />
          )}
        </View>
      ))}
      {fields.length < MAX_VARIANTS && (
        <ActionButton
          compact
          kind="soft"
          icon="plus"
          label={t('listing.addOption')}
          onPress={() => append(BLANK_VARIANT)}
        />
      )}
    </Section>
  );
}
