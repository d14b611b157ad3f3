import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

/** The same kinds as the privacy manifest in app.config.ts declares. */
const KINDS = [
  { kind: 'purchases', icon: 'shopping-bag' },
  { kind: 'financial', icon: 'credit-card' },
  { kind: 'contact', icon: 'map-pin' },
  { kind: 'content', icon: 'message-square' },
  { kind: 'identifiers', icon: 'key' },
] as const;

export default function PrivacyPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame back title={t('account.privacy.title')}>
      <AppText>{t('account.privacy.intro')}</AppText>
      <View>
        {KINDS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`account.privacy.${kind}`)}
            detail={t(`account.privacy.${kind}Detail`)}
          />
        ))}
      </View>
      <AppText tone="quiet">{t('account.privacy.deleting')}</AppText>
    </ScreenFrame>
  );
}
