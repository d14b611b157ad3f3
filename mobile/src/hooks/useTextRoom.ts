import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

/** What a column needs to keep a long price on one line. */
export const NARROWEST_COLUMN = 135;

/** The screen's width as text feels it: at twice the text size, half as wide. */
export const useTextRoom = (): number => useWindowDimensions().width / useFontScale();

/** The text is so large that two things no longer fit side by side. */
export const useIsCramped = (): boolean => useTextRoom() < 2 * NARROWEST_COLUMN;
