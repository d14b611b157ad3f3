import type { SellerProductRow } from '@toptan/contract/seller-products';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ProductPicture } from '@/components/catalogue/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { RowText } from '@/components/ui/RowText';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { useFormats } from '@/hooks/useFormats';
import type { OwnVariant } from '@/lib/product-draft';
import { QuickEdit } from './QuickEdit';

const VARIANTS_AT_FIRST = 4;

function VariantLine({ variant }: { variant: OwnVariant }): ReactNode {
  const { t } = useTranslation();
  const { lira, count } = useFormats();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        accessibilityHint={t('listing.quickEdit')}
        // Only Save and Cancel close the fields, so that a stray tap drops no typed figure.
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <AppText variant="small" className="flex-1">
          {variant.optionLabel || t('listing.quickEdit')}
        </AppText>
        <AppText variant="small" tone={variant.stock > 0 ? 'quiet' : 'alert'}>
          {variant.stock > 0 ? t('listing.inStock', { stock: count(variant.stock) }) : t('catalogue.soldOut')}
        </AppText>
        <AppText variant="strong" className="min-w-16 text-right">
          {lira(variant.price)}
        </AppText>
        <Glyph name="edit-2" size={16} tone={open ? 'ink' : 'quiet'} />
      </Pressable>
      {open && <QuickEdit variant={variant} onClose={() => setOpen(false)} />}
    </View>
  );
}

export function OwnProductRow({ product }: { product: SellerProductRow }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [shown, setShown] = useState(VARIANTS_AT_FIRST);
  const { id, title, brand, sku, categoryId, photos, variants, active, hidden } = product;
  return (
    <View className="border-b border-hairline pb-1 pt-3">
      <Pressable
        role="link"
        onPress={() => router.push(`/seller/product/${id}`)}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <ProductPicture photo={photos[0]?.thumbnail} categoryId={categoryId} className="w-14" />
        <RowText
          strong
          title={title}
          detail={[brand || formats.category(categoryId), sku].filter(Boolean).join(' · ')}
        />
        {(hidden || !active) && (
          <View>
            <Tag kind={hidden ? 'alert' : 'soft'} label={t(hidden ? 'listing.hidden' : 'listing.offSale')} />
          </View>
        )}
        <Glyph name="chevron-right" size={18} tone="quiet" />
      </Pressable>
      {variants.slice(0, shown).map((variant) => (
        <VariantLine key={variant.id} variant={variant} />
      ))}
      {variants.length > shown && (
        <TextLink label={t('listing.allOptions', { total: variants.length })} onPress={() => setShown(Infinity)} />
      )}
    </View>
  );
}
