import { useMutation } from '@tanstack/react-query';
import type { QuickEditForm } from '@toptan/contract/product-form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sendQuickEdit } from '@/api/endpoints/seller-products';
import { ActionButton } from '@/components/ui/ActionButton';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useFormats } from '@/hooks/useFormats';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { changedStocks, ownProductsKey, showSavedProduct } from '@/lib/own-products';
import { priceAndStock, stockEdit, typedFigures, type OwnVariant } from '@/lib/product-draft';
import { reload } from '@/lib/reload';
import { FigureFields } from './FigureFields';

/** A variant's price and stock, changed in the list. Only what the seller changed is sent. */
export function QuickEdit({ variant, onClose }: { variant: OwnVariant; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormats();
  // The list may refresh under the open fields, which still hold the figures from before.
  const [seen, setSeen] = useState(variant);
  const { control, handleSubmit, setError } = useSchemaForm(priceAndStock, typedFigures(variant, language));

  const { mutate, isPending, error } = useMutation({
    mutationFn: (edit: QuickEditForm) => sendQuickEdit(variant.id, edit),
    onSuccess(product) {
      showSavedProduct(product);
      onClose();
    },
    onError(failure) {
      const stock = changedStocks(failure).get(variant.id);
      if (stock === undefined) return;
      setSeen({ ...seen, stock });
      setError('stock', { message: t('listing.stockIsNow', { stock }) });
      reload(ownProductsKey());
    },
  });

  const save = handleSubmit(({ price, stock }) => {
    const edit = { ...(price !== seen.price && { price }), ...stockEdit(stock, seen.stock) };
    if (Object.keys(edit).length > 0) mutate(edit);
    else onClose();
  });

  return (
    <View className="gap-3 pb-3 pt-1">
      <FigureFields control={control} price="price" stock="stock" />
      <FailureNotice error={error} />
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <ActionButton compact kind="soft" label={t('common.cancel')} onPress={onClose} />
        </View>
        <OnlineButton compact label={t('common.save')} busy={isPending} onPress={() => save()} className="flex-1" />
      </View>
    </View>
  );
}
