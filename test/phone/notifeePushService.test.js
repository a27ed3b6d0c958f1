import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { createNotifeePushService } from '../../dev/notifeePushService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const when = new Date('2099-03-29T07:00:00Z');

function waitForPress(push) {
  return new Promise((resolve) => push.subscribeToPresses(resolve));
}

it.each([
  ['denies', AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ['allows', AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
])('sets the matching kind of reminder when Android %s exact alarms', async (_name, alarm, expectedType) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm } });
  await createNotifeePushService().schedule('scaffold', when, 'Inspection due today', 'Mill Lane');
  expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'scaffold', title: 'Inspection due today', body: 'Mill Lane' }),
    expect.objectContaining({ timestamp: when.getTime(), alarmManager: { type: expectedType } }),
  );
});

it('reports the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'scaffold' } });
  expect(await waitForPress(createNotifeePushService())).toBe('scaffold');
});

it('keeps a background press until the screens are ready', async () => {
  const push = createNotifeePushService();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { notification: { id: 'scaffold' } } });
  notifee.getInitialNotification.mockResolvedValueOnce(null);
  expect(await waitForPress(push)).toBe('scaffold');
});
