import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/theme';

/** Colours for the few props that take no class name. */
export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
