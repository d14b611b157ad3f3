import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';

export interface TabItem {
  /** The route's name in its folder. */
  name: string;
  label: string;
  icon: GlyphName;
  count?: number;
  raised?: boolean;
}

const TabFace = memo(function TabFace({
  label,
  icon,
  count,
  raised,
  active,
}: TabItem & { active: boolean }): ReactNode {
  if (raised) {
    return (
      <View className="-mt-4 mb-1 h-[60px] w-[60px] items-center justify-center rounded-full border-4 border-paper bg-ink">
        <Glyph name={icon} size={24} tone="paper" />
      </View>
    );
  }
  const tone = active ? 'ink' : 'quiet';
  return (
    <>
      <View>
        <Glyph name={icon} size={22} tone={tone} />
        {!!count && (
          <View className="absolute -top-1.5 left-3.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-highlight px-1">
            <AppText variant="tabStrong" tone="paper">
              {Math.min(count, 99)}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant={active ? 'tabStrong' : 'tab'} tone={tone} numberOfLines={1} className="my-0.5">
        {label}
      </AppText>
    </>
  );
});

/** The `tabBar` of a `Tabs` layout. It makes way for the keyboard. */
export function TabStrip({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabItem[] }): ReactNode {
  if (useKeyboardShown()) return null;
  return (
    <View className="border-t border-hairline bg-paper" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="h-16 w-full max-w-2xl flex-row self-center">
        {tabs.map((tab) => {
          const route = state.routes.find(({ name }) => name === tab.name);
          if (!route) return null;
          const active = route === state.routes[state.index];
          const open = (): void => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!active && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Pressable
              key={tab.name}
              role="tab"
              aria-selected={active}
              aria-label={tab.count ? `${tab.label}, ${tab.count}` : tab.label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={tab.label}
              onPress={open}
              className="flex-1 items-center justify-end pb-1.5 active:opacity-60"
            >
              <TabFace {...tab} active={active} />
              <View className={`h-1 w-1 rounded-full ${active ? 'bg-ink' : ''}`} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
