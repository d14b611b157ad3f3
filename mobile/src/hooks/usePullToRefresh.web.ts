/** A browser has its own reload, and react-native-web's RefreshControl does nothing. */
export const usePullToRefresh = (): undefined => undefined;
