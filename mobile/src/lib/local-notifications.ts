import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translator } from './i18n';

const CHANNEL = 'orders';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
});

/** Asks only if the user has never answered. */
export async function allowNotifications(): Promise<boolean> {
  // Android shows its question only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: translator.t('common.tabs.orders'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (granted || status !== Notifications.PermissionStatus.UNDETERMINED) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function notifyOfOrder(orderId: number, title: string, body: string): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { orderId } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Includes the tap that started the app. Returns the way to stop listening. */
export function onNotificationTap(open: (orderId: number) => void): () => void {
  const follow = (tap: Notifications.NotificationResponse | null): void => {
    const orderId = tap?.notification.request.content.data?.orderId;
    if (typeof orderId !== 'number') return;
    Notifications.clearLastNotificationResponse();
    open(orderId);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
