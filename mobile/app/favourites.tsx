import type { ProductSummary } from '@toptan/contract/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { ProductGrid } from '@/components/catalogue/ProductGrid';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { FAVOURITE_PAGES, markFavourite } from '@/lib/favourites';
import { useMember } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function FavouritesPage(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const list = usePagedQuery({ ...FAVOURITE_PAGES, enabled: !!member });

  async function remove(id: number): Promise<void> {
    const undo = { label: t('account.favourites.undo'), onPress: () => void markFavourite(id, true) };
    if (await markFavourite(id, false)) showToast(t('account.favourites.removed'), undo);
  }
  const removeButton = ({ id, title }: ProductSummary): ReactNode => (
    <GlyphButton
      icon="x"
      fill="paper"
      label={t('account.favourites.removeNamed', { title })}
      onPress={() => remove(id)}
    />
  );
  const empty = (
    <BlankSlate
      icon="heart"
      title={t('account.favourites.empty')}
      message={t('account.favourites.emptyHint')}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
    />
  );

  const title = t('catalogue.favourites');
  if (!member) return <SignInPrompt title={title} icon="heart" message={t('account.favourites.signIn')} />;
  return (
    <ScreenFrame back title={title} scroll={false}>
      <ProductGrid list={list} empty={empty} renderCorner={removeButton} />
    </ScreenFrame>
  );
}
