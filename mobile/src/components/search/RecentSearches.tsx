import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Section } from '@/components/ui/Section';
import { forgetSearch, useBrowsingHistory } from '@/stores/history';

export function RecentSearches({ onPick }: { onPick: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const searches = useBrowsingHistory((history) => history.searches);
  if (searches.length === 0) return null;
  return (
    <Section title={t('search.recent')} className="pb-4 pt-1">
      <View>
        {searches.map((text) => (
          <View key={text} className="flex-row items-center border-t border-hairline">
            <Pressable
              role="button"
              onPress={() => onPick(text)}
              className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
            >
              <Glyph name="clock" size={16} tone="quiet" />
              <AppText numberOfLines={1} className="flex-1">
                {text}
              </AppText>
            </Pressable>
            <GlyphButton
              icon="x"
              label={t('search.forget', { text: text.trim() })}
              onPress={() => forgetSearch(text)}
              className="-mr-2.5"
            />
          </View>
        ))}
      </View>
    </Section>
  );
}
