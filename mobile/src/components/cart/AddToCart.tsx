import { MAX_LINES, MAX_QTY } from '@toptan/contract/cart';
import type { ProductPage, ProductVariant } from '@toptan/contract/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { openTab } from '@/lib/open-tab';
import { lineOf, putLine, useCart } from '@/stores/cart';
import { showToast } from '@/stores/toast';

/** The product page's footer. */
export function AddToCart({ product, variant }: { product: ProductPage; variant: ProductVariant }): ReactNode {
  const { t } = useTranslation();
  const lines = useCart((cart) => cart.lines);
  const { id: variantId, ...terms } = variant;
  const held = lines.find((line) => line.variantId === variantId)?.qty ?? 0;

  function add(): void {
    if (held >= variant.stock) return showToast(t('cart.onlyLeft', { stock: variant.stock }));
    if (held >= MAX_QTY) return showToast(t('cart.quantityRange', { max: MAX_QTY }));
    if (held === 0 && lines.length >= MAX_LINES) return showToast(t('cart.refusals.CART_FULL'));
    const { id: productId, title, categoryId, dispatchDays, store, thumbnails } = product;
    putLine(
      lineOf(
        { ...terms, variantId, productId, title, categoryId, dispatchDays, store, photo: thumbnails[0] ?? null },
        held + 1,
      ),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {held > 0 && (
        <ActionButton kind="outline" label={t('cart.inCart', { qty: held })} onPress={() => openTab('/cart')} />
      )}
      <ActionButton label={t('cart.add')} disabled={variant.stock === 0} onPress={add} className="grow" />
    </View>
  );
}
