import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { setItemAsync } from 'expo-secure-store';
import { Alert, Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/device/device-services';
import { createManualClock } from '@/test/fakes/manual-clock';

const clock = createManualClock('2027-01-13T12:00Z');
const { notifier, secureStore, systemUi } = createDeviceServices(clock);

test.each([
  [1000, { type: 'date', date: clock.getTime() + 1000, channelId: 'default' }],
  [0, { channelId: 'default' }],
])('a notification %i ms ahead gets the trigger %j', async (delayMs, trigger) => {
  await notifier.schedule('id', clock.getTime() + delayMs, 'Title', 'Body');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'id',
    content: { title: 'Title', body: 'Body' },
    trigger,
  });
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);
  expect(await notifier.permissionStatus()).toBe(expectedStatus);
});

test('the notification that launched the app is reported', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { identifier: 'id' } },
  });
  notifier.addOpenListener(listener);
  expect(listener).toHaveBeenCalledWith('id');
});

test('a secret is stored for this device only', async () => {
  await secureStore.setItem('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

test("deleting a picked file's copy deletes the picker's cached file", async () => {
  const deleteFile = jest.fn();
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.csv', uri: 'file:///cache/a.csv' }] });
  File.mockImplementation((uri) => ({ delete: () => deleteFile(uri) }));
  (await systemUi.pickFile()).deleteCopy();
  expect(deleteFile).toHaveBeenCalledWith('file:///cache/a.csv');
});

test('dismissing a confirmation with the back button declines it', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());
  expect(await systemUi.confirmDestructiveAction({})).toBe(false);
});

describe('choosing a day in the date picker', () => {
  function chooseDay() {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };
    render(<systemUi.DatePicker value="2027-01-13" {...handlers} />);
    DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 1, 22, 23, 30));
    return handlers;
  }

  test("reports the day shown, whatever the phone's zone", () => {
    expect(chooseDay().onChange).toHaveBeenCalledWith('2027-02-22');
  });

  test('closes it only on Android', () => {
    expect(chooseDay().onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
