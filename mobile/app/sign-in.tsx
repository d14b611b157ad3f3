import { MIN_PASSWORD_LENGTH } from '@toptan/contract/account';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { TextLink } from '@/components/ui/TextLink';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useEntryForm } from '@/hooks/useEntryForm';
import { markFavourite } from '@/lib/favourites';
import { goBack, idFromRoute } from '@/lib/navigation';

const TABS = ['signIn', 'signUp'] as const;

export default function EntryPage(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ mode?: string; favourite?: string }>();
  const favourite = idFromRoute(params.favourite);
  const { control, mode, switchTo, submit, busy, failure } = useEntryForm(
    params.mode === 'signUp' ? 'signUp' : 'signIn',
    () => {
      if (favourite) void markFavourite(favourite, true);
      goBack();
    },
  );
  const resetting = mode === 'reset';
  const stopResetting = resetting ? () => switchTo('signIn') : undefined;
  useAndroidBack(stopResetting);
  const newPassword = mode !== 'signIn';
  const tabs = TABS.map((value) => ({ value, label: t(`account.entry.${value}`) }));

  return (
    <ScreenFrame
      back={stopResetting ?? true}
      label="Toptan"
      title={t(`account.entry.${mode}`)}
      footer={
        <>
          <FailureNotice error={failure} />
          <OnlineButton label={t(`account.entry.${mode}`)} busy={busy} onPress={submit} />
        </>
      }
    >
      {resetting ? (
        <Notice text={t('account.entry.resetHint')} />
      ) : (
        <SegmentedTabs options={tabs} value={mode} onChange={switchTo} />
      )}
      {!!favourite && !resetting && <Notice icon="heart" text={t('account.favourites.signIn')} />}
      {mode === 'signUp' && (
        <FormField
          control={control}
          name="name"
          label={t('account.entry.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <EmailField control={control} name="email" label={t('account.entry.email')} />
      {resetting && (
        <FormField
          control={control}
          name="code"
          label={t('account.entry.code')}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t(resetting ? 'account.entry.newPassword' : 'account.entry.password')}
        hint={newPassword ? t('common.form.tooShort', { limit: MIN_PASSWORD_LENGTH }) : undefined}
        autoComplete={newPassword ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {mode === 'signIn' && (
        <TextLink label={t('account.entry.forgot')} onPress={() => switchTo('reset')} className="-mt-2 self-start" />
      )}
    </ScreenFrame>
  );
}
