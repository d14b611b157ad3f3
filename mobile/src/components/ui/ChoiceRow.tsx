import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Glyph } from './Glyph';
import { RowText } from './RowText';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

/** A whole line that is a radio button or a checkbox. */
export function ChoiceRow({ role, title, detail, checked, onPress, trailing }: ChoiceRowProps): ReactNode {
  const mark = `${role === 'radio' ? 'rounded-full' : 'rounded'} ${checked ? 'border-ink bg-ink' : 'border-quiet'}`;
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className={`h-[22px] w-[22px] items-center justify-center border ${mark}`}>
        {checked && <Glyph name="check" size={14} tone="paper" />}
      </View>
      <RowText title={title} detail={detail} strong={checked} />
      {trailing}
    </Pressable>
  );
}
