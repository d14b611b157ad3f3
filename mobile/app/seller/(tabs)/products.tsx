import { MAX_QUERY_LENGTH } from '@toptan/contract/search';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchOwnProducts } from '@/api/endpoints/seller-products';
import { OwnProductRow } from '@/components/listing/OwnProductRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { InputBox } from '@/components/ui/InputBox';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSettled } from '@/hooks/useSettled';
import { ownProductsKey } from '@/lib/own-products';
import { useMember } from '@/stores/session';

const addProduct = (): void => router.push('/seller/product/new');

export default function OwnProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [typed, setTyped] = useState('');
  const words = useSettled(typed.trim());
  const list = usePagedQuery({
    queryKey: ownProductsKey(words),
    fetchPage: (page, signal) => fetchOwnProducts(words, page, signal),
    enabled: !!member,
    keepPrevious: true,
  });

  const findBox = (
    <InputBox
      role="searchbox"
      aria-label={t('listing.find')}
      placeholder={t('listing.find')}
      value={typed}
      onChangeText={setTyped}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Glyph name="search" size={18} tone="quiet" />}
      trailing={!!typed && <GlyphButton icon="x" label={t('listing.clear')} onPress={() => setTyped('')} />}
    />
  );
  const empty = words ? (
    <BlankSlate icon="search" title={t('listing.noMatches')} message={t('listing.noMatchesHint')} />
  ) : (
    <BlankSlate
      icon="package"
      title={t('listing.none')}
      message={t('listing.noneHint')}
      action={{ label: t('listing.addFirst'), onPress: addProduct }}
    />
  );

  return (
    <ScreenFrame
      scroll={false}
      label={t('selling.mode')}
      title={t('listing.products')}
      aside={<GlyphButton icon="plus" fill="ink" label={t('listing.add')} onPress={addProduct} />}
      toolbar={findBox}
    >
      <PagedList list={list} empty={empty} renderItem={({ item }) => <OwnProductRow key={item.id} product={item} />} />
    </ScreenFrame>
  );
}
