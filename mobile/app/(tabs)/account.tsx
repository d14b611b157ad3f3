import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { revokeToken } from '@/api/endpoints/account';
import { DeletionSheet } from '@/components/account/DeletionSheet';
import { InvitationSheet } from '@/components/account/InvitationSheet';
import { LanguageSheet } from '@/components/account/LanguageSheet';
import { SellerModeSwitch } from '@/components/account/SellerModeSwitch';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextLink } from '@/components/ui/TextLink';
import { useFreshProfile } from '@/hooks/useFreshProfile';
import { useLanguageChoice } from '@/stores/language';
import { endSession, useMember } from '@/stores/session';

/** The phone forgets the session at once, whether or not the server can be told. */
function leaveAccount(): Promise<void> {
  revokeToken().catch(() => undefined);
  return endSession();
}

export default function AccountTab(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { choice } = useLanguageChoice();
  const [sheet, setSheet] = useState<'language' | 'invitation' | 'deletion'>();
  const close = (): void => setSheet(undefined);
  useFreshProfile();

  return (
    <ScreenFrame label="Toptan" title={t('common.tabs.account')}>
      <View className="gap-1">
        <AppText variant="title">{member?.name ?? t('account.welcome')}</AppText>
        <AppText tone="quiet">{member?.email ?? t('account.welcomeHint')}</AppText>
      </View>
      {!member && (
        <View className="gap-2">
          <ActionButton label={t('account.entry.signIn')} onPress={() => router.push('/sign-in')} />
          <ActionButton
            kind="outline"
            label={t('account.entry.signUp')}
            onPress={() => router.push('/sign-in?mode=signUp')}
          />
        </View>
      )}
      {member?.role === 'seller' && <SellerModeSwitch storeName={member.storeName ?? undefined} />}
      <View>
        {member && (
          <>
            <ListRow icon="heart" title={t('catalogue.favourites')} onPress={() => router.push('/favourites')} />
            <ListRow icon="map-pin" title={t('account.address.title')} onPress={() => router.push('/addresses')} />
            <ListRow icon="life-buoy" title={t('account.support')} onPress={() => router.push('/support')} />
          </>
        )}
        <ListRow
          icon="globe"
          title={t('account.language.title')}
          detail={t(`account.language.${choice}`)}
          onPress={() => setSheet('language')}
        />
        <ListRow icon="shield" title={t('account.privacy.title')} onPress={() => router.push('/privacy')} />
        {member?.role === 'buyer' && (
          <ListRow icon="briefcase" title={t('account.invitation.title')} onPress={() => setSheet('invitation')} />
        )}
      </View>
      {member && (
        <View className="gap-2">
          <ActionButton kind="outline" icon="log-out" label={t('account.signOut')} onPress={leaveAccount} />
          <TextLink
            tone="alert"
            label={t('account.deletion.title')}
            onPress={() => setSheet('deletion')}
            className="self-center"
          />
        </View>
      )}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {member && sheet === 'invitation' && <InvitationSheet onClose={close} />}
      {member && sheet === 'deletion' && <DeletionSheet memberId={member.id} onClose={close} />}
    </ScreenFrame>
  );
}
