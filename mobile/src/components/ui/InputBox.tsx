import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The box that text is typed in. It has no visible label: use `TextField`, or give it an `aria-label`. */
export function InputBox({ invalid, leading, trailing, className = '', ...input }: InputBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const { quiet, ink } = usePalette();
  const border = invalid ? 'border-alert' : focused ? 'border-ink' : 'border-hairline';
  return (
    <View className={`flex-row items-center rounded-lg border bg-wash ${border} ${className}`}>
      {leading && <View className="pl-3.5">{leading}</View>}
      <TextInput
        placeholderTextColor={quiet}
        cursorColor={ink}
        maxFontSizeMultiplier={2}
        aria-invalid={invalid}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 px-3 py-2.5 font-text text-[1rem] text-ink web:outline-none ${input.multiline ? 'min-h-28' : 'min-h-[46px]'}`}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
