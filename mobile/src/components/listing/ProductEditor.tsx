import type { SellerProduct } from '@toptan/contract/seller-products';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProductEditor } from '@/hooks/useProductEditor';
import { wordFailure } from '@/lib/word-failure';
import { showToast } from '@/stores/toast';
import { CategoryField } from './CategoryField';
import { PhotoField } from './PhotoField';
import { VariantFields } from './VariantFields';

/** The form that adds a product, or with `product` edits it. */
export function ProductEditor({ product }: { product?: SellerProduct }): ReactNode {
  const { t } = useTranslation();
  const { form, photos, saving, error, onlyPhotosLeft, save } = useProductEditor(product);
  const { control, formState } = form;
  const { dialog, release } = useLeaveGuard(formState.isDirty || photos.changed);

  function leave(): void {
    release();
    showToast(t('listing.saved'));
    if (router.canGoBack()) router.back();
    else router.replace('/seller/products');
  }

  function submit(): Promise<void> {
    Keyboard.dismiss();
    return save(leave);
  }

  const photosFailed = !!error && onlyPhotosLeft;
  const failure = photosFailed
    ? `${t('listing.photosFailed')} ${wordFailure(error)}`
    : error
      ? wordFailure(error)
      : undefined;
  const complaint = failure ?? (Object.keys(formState.errors).length > 0 ? t('listing.checkFields') : undefined);
  const footer = (
    <>
      {complaint && <Notice kind="error" text={complaint} />}
      <OnlineButton label={t(photosFailed ? 'common.retry' : 'common.save')} busy={saving} onPress={submit} />
    </>
  );

  return (
    <ScreenFrame back label={t('listing.products')} title={t(product ? 'listing.edit' : 'listing.add')} footer={footer}>
      {product?.hidden && <Notice icon="eye-off" text={t('listing.hiddenNotice')} />}
      {/* What is changed during a save would not be part of it. */}
      <View className="gap-5" style={{ pointerEvents: saving ? 'none' : 'auto' }}>
        <PhotoField photos={photos} />
        <FormField control={control} name="title" label={t('listing.title')} />
        <CategoryField control={control} />
        <FormField control={control} name="brand" label={t('listing.brand')} autoCapitalize="words" />
        <FormField control={control} name="description" label={t('listing.description')} multiline />
        <VariantFields control={control} />
        <FormField
          control={control}
          name="barcode"
          label={t('listing.barcode')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="dispatchDays"
          label={t('listing.dispatchDays')}
          hint={t('listing.dispatchHint')}
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <ChoiceRow
              role="checkbox"
              title={t('listing.onSale')}
              detail={t('listing.onSaleHint')}
              checked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
      </View>
      {dialog}
    </ScreenFrame>
  );
}
