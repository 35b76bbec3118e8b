import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission } from './push-types';

// The server names this channel in every push, and Android shows nothing on one that does not exist.
const CHANNEL = 'alerts';

export async function pushPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'not asked' : 'unavailable';
}

export async function askToPush(): Promise<PushPermission> {
  // Android 13 shows its question only once there is a channel.
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'unavailable';
}

/** Throws when offline, and in a build that has no EAS project. */
export async function pushToken(): Promise<string> {
  await openChannel();
  return (await Notifications.getExpoPushTokenAsync()).data;
}

/** Hears each tap once, the one that started the app included, until the returned function is called. */
export function onPushTap(open: (link: string | undefined) => void): () => void {
  function hear(tap: Notifications.NotificationResponse | null): void {
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    const link = tap.notification.request.content.data?.link;
    open(typeof link === 'string' ? link : undefined);
  }

  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Payments and account alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}
