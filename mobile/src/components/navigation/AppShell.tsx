import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { serverData } from '@/lib/server-data';
import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';

/** What every screen stands in: it keeps them clear of the status bar and the keyboard, under the offline banner. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { paper } = usePalette();
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <QueryClientProvider client={serverData}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: paper } }}>
        <StatusBar />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: paper }}>
          <View role="main" style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
            <OfflineBanner />
            {children}
            <ToastHost />
          </View>
        </KeyboardAvoidingView>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
