import { MAX_BRAND_FILTERS } from '@toptan/contract/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowBones } from '@/components/skeletons/RowBones';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Glyph } from '@/components/ui/Glyph';
import { InputBox } from '@/components/ui/InputBox';
import { Section } from '@/components/ui/Section';
import { TextLink } from '@/components/ui/TextLink';
import type { FilterDraft } from '@/hooks/useFilterDraft';
import { useFormats } from '@/hooks/useFormats';
import { hasBrand, withBrandToggled } from '@/lib/search-filters';

const FIRST_ROWS = 6;

export function BrandFilter({ draft }: { draft: FilterDraft }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [expanded, setExpanded] = useState(false);
  // A brand that has been ticked keeps its row, also when it is unticked again.
  const [pinned, setPinned] = useState(draft.search.brand ?? []);
  const { search, choices } = draft;
  const brands = choices?.brands ?? [];
  const rows = brands.filter(({ name }, at) => expanded || at < FIRST_ROWS || hasBrand({ brand: pinned }, name));

  function toggle(name: string): void {
    setPinned([...pinned, name]);
    draft.change(withBrandToggled(search, name));
  }

  function remark(): string | undefined {
    if (search.brand?.length === MAX_BRAND_FILTERS) return t('search.tooManyBrands', { limit: MAX_BRAND_FILTERS });
    if (choices && brands.length === 0) return t('search.noBrand');
    const rest = (choices?.brandTotal ?? 0) - brands.length;
    return expanded && rest > 0 ? t('search.moreBrands', { rest: formats.count(rest) }) : undefined;
  }

  return (
    <Section title={t('search.filter.brand')}>
      <InputBox
        aria-label={t('search.findBrand')}
        placeholder={t('search.findBrand')}
        leading={<Glyph name="search" size={16} tone="quiet" />}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        value={draft.texts.brand}
        onChangeText={(brand) => draft.type({ brand })}
      />
      <View role="group" aria-label={t('search.filter.brand')}>
        {!choices && !draft.error && <RowBones rows={3} />}
        {rows.map(({ name, count }) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={name}
            checked={hasBrand(search, name)}
            onPress={() => toggle(name)}
            trailing={
              <AppText variant="small" tone="quiet">
                {formats.count(count)}
              </AppText>
            }
          />
        ))}
        {rows.length < brands.length && <TextLink label={t('search.showMore')} onPress={() => setExpanded(true)} />}
        {remark() && (
          <AppText variant="small" tone="quiet">
            {remark()}
          </AppText>
        )}
      </View>
    </Section>
  );
}
