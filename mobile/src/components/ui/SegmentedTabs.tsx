import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SegmentedTabsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string | number>(props: SegmentedTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row overflow-hidden rounded-md border border-hairline">
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            className={`min-h-11 flex-auto items-center justify-center px-2 py-1 active:opacity-60 ${selected ? 'bg-ink' : ''}`}
          >
            <AppText variant="smallStrong" tone={selected ? 'paper' : 'ink'} className="text-center">
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
