import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { GlyphButton } from '@/components/ui/GlyphButton';

export function PasswordField<Typed extends FieldValues, Checked>(
  props: ComponentProps<typeof FormField<Typed, Checked>>,
): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const label = t(shown ? 'account.entry.hidePassword' : 'account.entry.showPassword');
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={<GlyphButton icon={shown ? 'eye-off' : 'eye'} label={label} onPress={() => setShown(!shown)} />}
      {...props}
    />
  );
}
