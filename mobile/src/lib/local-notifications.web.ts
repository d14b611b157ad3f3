// In a browser the screens themselves are the only news.
export const allowNotifications = (): Promise<boolean> => Promise.resolve(false);
export const notifyOfOrder = (): Promise<void> => Promise.resolve();
export const onNotificationTap = (): (() => void) => () => undefined;
