import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { goBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { Eyebrow } from './Eyebrow';
import { GlyphButton } from './GlyphButton';

/** A longer title is set smaller, so that no word of it breaks on a narrow phone. */
const LONG_TITLE = 12;

export interface ScreenTitleProps {
  label?: string;
  title: string;
  /** The title is a name or a code, and keeps its case. */
  verbatim?: boolean;
  /** Shows a back arrow. A function replaces plain going back. */
  back?: boolean | (() => void);
  /** At the end of the title's line, such as a `GlyphButton`. */
  aside?: ReactNode;
}

export function ScreenTitle({ label, title, verbatim, back, aside }: ScreenTitleProps): ReactNode {
  const { t } = useTranslation();
  const { upper } = useFormats();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-4">
      {back && (
        <GlyphButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={back === true ? goBack : back}
          className="-ml-2.5"
        />
      )}
      <View className="flex-1">
        {!!label && <Eyebrow>{label}</Eyebrow>}
        <AppText variant={title.length > LONG_TITLE ? 'title' : 'display'} role="heading" aria-label={title}>
          {verbatim ? title : upper(title)}
        </AppText>
      </View>
      {aside}
    </View>
  );
}
