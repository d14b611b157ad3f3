import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { BackgroundWork } from '@/components/account/BackgroundWork';
import { AppShell } from '@/components/navigation/AppShell';
import { useStartUp } from '@/hooks/useStartUp';
import '../global.css';
import '@/lib/web-page';

void SplashScreen.preventAutoHideAsync();

export default function AppRoot(): ReactNode {
  const ready = useStartUp();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundWork />
    </AppShell>
  );
}
