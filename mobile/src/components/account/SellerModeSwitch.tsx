import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { RowText } from '@/components/ui/RowText';

/** Always off, since Account is on the buyer's side. The whole row is the target. */
export function SellerModeSwitch({ storeName }: { storeName?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="switch"
      aria-checked={false}
      aria-label={t('account.sellerMode')}
      onPress={() => router.push('/seller')}
      className="min-h-14 flex-row items-center gap-3 bg-wash p-3 active:opacity-60"
    >
      <Glyph name="briefcase" />
      <RowText title={t('account.sellerMode')} detail={storeName} strong />
      <View className="w-12 rounded-full bg-quiet p-0.5">
        <View className="h-6 w-6 rounded-full bg-paper" />
      </View>
    </Pressable>
  );
}
