import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { PageSheet } from '@/components/ui/PageSheet';
import { chooseLanguage, useLanguageChoice, type LanguageChoice } from '@/stores/language';

const CHOICES: LanguageChoice[] = ['system', 'tr', 'en'];

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { choice } = useLanguageChoice();
  function choose(next: LanguageChoice): void {
    chooseLanguage(next);
    onClose();
  }
  return (
    <PageSheet title={t('account.language.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('account.language.title')}>
        {CHOICES.map((each) => (
          <ChoiceRow
            key={each}
            role="radio"
            title={t(`account.language.${each}`)}
            checked={each === choice}
            onPress={() => choose(each)}
          />
        ))}
      </View>
    </PageSheet>
  );
}
