import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import type { GlyphName } from '@/components/ui/Glyph';

/** What a guest sees in place of a member's page. */
export function SignInPrompt({ icon, message }: { icon: GlyphName; message: string }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('account.entry.signIn'), onPress: () => router.push('/sign-in') };
  return <BlankSlate icon={icon} title={t('account.membersOnly')} message={message} action={action} />;
}
