import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { putLine, type HeldLine } from '@/stores/cart';
import { showToast } from '@/stores/toast';

export function RemoveLine({ line }: { line: HeldLine }): ReactNode {
  const { t } = useTranslation();
  function remove(): void {
    putLine({ ...line, qty: 0 });
    showToast(t('cart.removed'), { label: t('cart.undo'), onPress: () => putLine(line) });
  }
  return <GlyphButton icon="trash-2" label={t('cart.remove', { title: line.title })} onPress={remove} />;
}
