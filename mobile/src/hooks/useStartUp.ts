import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/api/connection';
import { deviceStateRead } from '@/lib/device-storage';
import { applyLanguage } from '@/lib/i18n';

const FONTS = { SpaceGrotesk_700Bold, PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, ...Feather.font };

/** Starts what runs for the app's whole life. True once the fonts and the phone's saved state are in. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [stateRead, setStateRead] = useState(false);
  const locales = useLocales();

  useEffect(() => void deviceStateRead().then(() => setStateRead(true)), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => applyLanguage(), [locales]);

  return stateRead && (fontsLoaded || fontError !== null);
}
