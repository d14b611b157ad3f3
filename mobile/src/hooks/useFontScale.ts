import { useWindowDimensions } from 'react-native';

/** The phone's text size setting: 1 as usual, 2 for twice as large. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
