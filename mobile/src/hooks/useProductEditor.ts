import { useMutation } from '@tanstack/react-query';
import type { SellerProduct } from '@toptan/contract/seller-products';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendNewProduct, sendProductEdit } from '@/api/endpoints/seller-products';
import { changedStocks, showSavedProduct } from '@/lib/own-products';
import { draftOf, productBody, productDraft, type CheckedProduct, type TypedProduct } from '@/lib/product-draft';
import { useFormats } from './useFormats';
import { usePhotoDraft, type PhotoDraft } from './usePhotoDraft';
import { useSchemaForm } from './useSchemaForm';

export type ProductFormState = UseFormReturn<TypedProduct, unknown, CheckedProduct>;

interface ProductEditorState {
  form: ProductFormState;
  photos: PhotoDraft;
  saving: boolean;
  error: unknown;
  /** The product is saved, and `error` is about its photos. */
  onlyPhotosLeft: boolean;
  save: (onSaved: () => void) => Promise<void>;
}

/** Saves the product first and its photos after it, so that a retry adds nothing twice. */
export function useProductEditor(opened: SellerProduct | undefined): ProductEditorState {
  const { t } = useTranslation();
  const { language } = useFormats();
  const [idempotencyKey] = useState(() => randomUUID());
  const [saved, setSaved] = useState(opened);
  const [seen, setSeen] = useState(opened?.variants ?? []);
  const [onlyPhotosLeft, setOnlyPhotosLeft] = useState(false);
  const photos = usePhotoDraft(saved);
  const form = useSchemaForm(productDraft, draftOf(opened, language), { dispatchDays: t('listing.dispatchHint') });

  function take(product: SellerProduct): void {
    setSaved(product);
    showSavedProduct(product);
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn(draft: CheckedProduct) {
      setOnlyPhotosLeft(false);
      const body = productBody(draft, seen);
      const product = await (saved ? sendProductEdit(saved.id, body) : sendNewProduct(body, idempotencyKey));
      take(product);
      setSeen(product.variants);
      form.reset(draftOf(product, language));
      setOnlyPhotosLeft(true);
      await photos.send(product, take);
    },
    onError(failure, draft) {
      const present = changedStocks(failure);
      setSeen((all) => all.map((variant) => ({ ...variant, stock: present.get(variant.id) ?? variant.stock })));
      for (const [index, { id }] of productBody(draft, seen).variants.entries()) {
        const stock = id && present.get(id);
        if (stock === undefined) continue;
        form.setError(
          `variants.${index}.stock`,
          { message: t('listing.stockIsNow', { stock }) },
          { shouldFocus: true },
        );
      }
    },
  });

  const save = (onSuccess: () => void): Promise<void> => form.handleSubmit((draft) => mutate(draft, { onSuccess }))();
  return { form, photos, saving: isPending, error, onlyPhotosLeft, save };
}
