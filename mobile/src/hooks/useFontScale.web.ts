const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** react-native-web always says 1, whatever the browser's text size. */
export const useFontScale = (): number => scale;
