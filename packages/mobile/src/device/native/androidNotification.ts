// The options that all of the app's Android notifications share.

import notifee, {
  type AndroidChannel,
  type NotificationAndroid,
} from '@notifee/react-native';

/** Creates `channel` if it is missing. */
export async function createAndroidOptions(
  channel: AndroidChannel
): Promise<NotificationAndroid> {
  await notifee.createChannel(channel);
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  };
}
