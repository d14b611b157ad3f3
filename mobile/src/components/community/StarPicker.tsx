import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { FieldError } from '@/components/ui/FieldError';

const CHOICES = [1, 2, 3, 4, 5];

interface StarPickerProps {
  /** 0 until one is chosen. */
  value: number;
  onChange: (stars: number) => void;
  invalid: boolean;
}

export function StarPicker({ value, onChange, invalid }: StarPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Eyebrow aria-hidden>{t('community.yourRating')}</Eyebrow>
      <View role="radiogroup" aria-label={t('community.yourRating')} className="-ml-2 flex-row">
        {CHOICES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={t('community.starCount', { count: stars })}
            onPress={() => onChange(stars)}
            className="h-14 w-14 items-center justify-center active:opacity-60"
          >
            <Text aria-hidden allowFontScaling={false} className="text-[40px] leading-[52px] text-ink">
              {stars <= value ? '★' : '☆'}
            </Text>
          </Pressable>
        ))}
      </View>
      <FieldError text={invalid && t('community.chooseStars')} />
    </View>
  );
}
