import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchFavouriteIds } from '@/api/endpoints/favourites';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { FAVOURITE_IDS_KEY, markFavourite } from '@/lib/favourites';
import { useMember } from '@/stores/session';

/** The heart at the top right of the product page. A guest's tap is carried out after signing in. */
export function FavouriteHeart({ productId }: { productId: number }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const ids = useQuery({
    queryKey: FAVOURITE_IDS_KEY,
    queryFn: ({ signal }) => fetchFavouriteIds(signal),
    enabled: !!member,
  });
  const change = useMutation({
    mutationFn: (wanted: boolean) => markFavourite(productId, wanted),
    // Quick taps reach the server in the order they were made.
    scope: { id: `favourite-${productId}` },
  });
  const liked = change.isPending ? change.variables : !!member && !!ids.data?.includes(productId);
  return (
    <GlyphButton
      icon="heart"
      fill={liked ? 'ink' : 'none'}
      label={t(liked ? 'account.favourites.remove' : 'account.favourites.add')}
      onPress={() => (member ? change.mutate(!liked) : router.push(`/sign-in?favourite=${productId}`))}
    />
  );
}
