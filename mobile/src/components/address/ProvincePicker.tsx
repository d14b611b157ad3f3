import { PROVINCES } from '@toptan/contract/provinces';
import { nameKey } from '@toptan/contract/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Eyebrow } from '@/components/ui/Eyebrow';
import { FieldError } from '@/components/ui/FieldError';
import { Glyph } from '@/components/ui/Glyph';
import { InputBox } from '@/components/ui/InputBox';
import { PageSheet } from '@/components/ui/PageSheet';

interface ProvincePickerProps {
  value: string;
  error?: string;
  onChange: (province: string) => void;
}

export function ProvincePicker({ value, error, onChange }: ProvincePickerProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const label = t('account.address.province');
  const matches = open ? PROVINCES.filter((name) => nameKey(name).includes(nameKey(typed))) : [];

  function show(): void {
    Keyboard.dismiss();
    setTyped('');
    setOpen(true);
  }
  function choose(name: string): void {
    onChange(name);
    setOpen(false);
  }

  return (
    <View className="gap-1.5">
      <Eyebrow aria-hidden>{label}</Eyebrow>
      <Pressable
        role="button"
        aria-label={value ? `${label}: ${value}` : label}
        onPress={show}
        className={`min-h-12 flex-row items-center rounded-lg border bg-wash px-3 active:opacity-60 ${error ? 'border-alert' : 'border-hairline'}`}
      >
        <AppText tone={value ? 'ink' : 'quiet'} className="flex-1">
          {value || t('account.address.chooseProvince')}
        </AppText>
        <Glyph name="chevron-down" size={18} tone="quiet" />
      </Pressable>
      <FieldError text={error} />
      {open && (
        <PageSheet tall title={label} onClose={() => setOpen(false)}>
          <InputBox
            aria-label={t('account.address.findProvince')}
            placeholder={t('account.address.findProvince')}
            leading={<Glyph name="search" size={18} tone="quiet" />}
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <View role="radiogroup" aria-label={label}>
            {matches.map((name) => (
              <ChoiceRow key={name} role="radio" title={name} checked={name === value} onPress={() => choose(name)} />
            ))}
          </View>
          {matches.length === 0 && <AppText tone="quiet">{t('account.address.noProvince')}</AppText>}
        </PageSheet>
      )}
    </View>
  );
}
