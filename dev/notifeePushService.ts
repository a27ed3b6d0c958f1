/** The phone's `PushService`: notifications scheduled on the device, with no push vendor. */
import type { PushService } from '@/device/types';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';

const CHANNEL = { id: 'inspections', name: 'Inspections due', importance: AndroidImportance.HIGH };

/** Android denies exact alarms by default from version 14. An inexact one still fires, a little late. */
async function chooseAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Call it once from the entry point: Notifee needs its background handler before the app renders. */
export function createNotifeePushService(): PushService {
  let pressListener: ((id: string) => void) | null = null;
  /** A press that arrived before the screens were ready. */
  let undeliveredId: string | undefined;

  const deliverPress = (id: string | undefined): void => {
    if (!id) return;
    undeliveredId = pressListener ? undefined : id;
    pressListener?.(id);
  };
  const handleEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) deliverPress(detail.notification?.id);
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async schedule(id, when, title, body) {
      const channelId = await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp: when.getTime(), alarmManager: { type: await chooseAlarmType() } },
      );
    },

    cancel: (id) => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    subscribeToPresses(listener) {
      pressListener = listener;
      void notifee.getInitialNotification().then((initial) => deliverPress(undeliveredId ?? initial?.notification.id));
      return () => {
        pressListener = null;
      };
    },
  };
}
