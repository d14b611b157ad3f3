import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@/components/ui/BlankSlate';
import type { GlyphName } from '@/components/ui/Glyph';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

interface SignInPromptProps {
  /** That of the screen which it stands in for. */
  title: string;
  icon: GlyphName;
  message: string;
  children?: ReactNode;
}

/** What a guest sees in place of a member's screen. */
export function SignInPrompt({ title, ...slate }: SignInPromptProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('account.entry.signIn'), onPress: () => router.push('/sign-in') };
  return (
    <ScreenFrame back title={title}>
      <BlankSlate title={t('account.membersOnly')} action={action} {...slate} />
    </ScreenFrame>
  );
}
