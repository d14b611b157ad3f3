import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { TextLink } from '@/components/ui/TextLink';
import { useMember } from '@/stores/session';

/** Over every seller tab: whose store this is, whether buyers can see it, and the way back to buying. */
export function SellerModeBar(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const status = member?.storeStatus;
  return (
    <View className="bg-wash px-4">
      <View className="flex-row items-center gap-2">
        <Glyph name="briefcase" size={16} />
        <AppText variant="smallStrong" numberOfLines={1} className="flex-1">
          {member?.storeName}
        </AppText>
        <TextLink
          label={t('selling.backToBuying')}
          onPress={() => router.dismissTo('/account')}
          className="max-w-[60%]"
        />
      </View>
      {status && status !== 'active' && (
        <AppText variant="small" className="pb-3">
          {t(`selling.store.${status}`)}
        </AppText>
      )}
    </View>
  );
}
