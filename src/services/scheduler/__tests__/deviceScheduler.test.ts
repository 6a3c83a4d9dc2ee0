import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceScheduler } from '../deviceScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const pendingRequests = new Map();
const channelIds = new Set();
let scheduler;

const getTriggers = () => [...pendingRequests.values()].map(({ trigger }) => trigger);

function setPlatform(os, version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  pendingRequests.clear();
  channelIds.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.setNotificationChannelAsync.mockImplementation(async (channelId) => {
    await new Promise((resolve) => setTimeout(resolve));
    channelIds.add(channelId);
  });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    pendingRequests.set(request.identifier, request);
    return request.identifier;
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => {
    pendingRequests.delete(id);
  });
  scheduler = createDeviceScheduler();
});

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it('is granted when the status is granted', async () => {
    expect(await scheduler.requestPermission()).toBe('granted');
  });

  it.each(['denied', 'undetermined'])(
    'is denied when the status is %s, even if the granted flag is true',
    async (status) => {
      Notifications.requestPermissionsAsync.mockResolvedValue({ status, granted: true });
      expect(await scheduler.requestPermission()).toBe('denied');
    },
  );

  it('is read without a prompt', async () => {
    await scheduler.getPermission();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is denied when the Android channel is blocked', async () => {
    setPlatform('android');
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await scheduler.getPermission()).toBe('denied');
  });

  it('is requested after the Android channel exists', async () => {
    setPlatform('android');
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      status: channelIds.size > 0 ? 'granted' : 'denied',
    }));
    expect(await scheduler.requestPermission()).toBe('granted');
  });

  it('is requested without a channel on iOS', async () => {
    setPlatform('ios');
    await scheduler.requestPermission();
    expect(channelIds.size).toBe(0);
  });
});

describe('schedule', () => {
  it('maps Sunday to 1 and Saturday to 7', async () => {
    await scheduler.schedule('08:00', [0, 6]);
    expect(getTriggers().map(({ weekday }) => weekday)).toEqual([1, 7]);
  });

  it('repeats weekly at the given time', async () => {
    await scheduler.schedule('09:05', [1]);
    expect(getTriggers()).toMatchObject([{ type: 'weekly', hour: 9, minute: 5 }]);
  });

  it('posts to a channel that exists on Android', async () => {
    setPlatform('android');
    await scheduler.schedule('08:00', [1]);
    expect([...channelIds]).toEqual([getTriggers()[0].channelId]);
  });

  it('returns a fixed identifier per weekday', async () => {
    expect(await scheduler.schedule('08:00', [1, 3])).toEqual(['reminder-1', 'reminder-3']);
  });

  it('leaves nothing of the previous schedule', async () => {
    await scheduler.schedule('08:00', [1, 2]);
    await scheduler.schedule('20:00', [2]);
    expect(getTriggers()).toMatchObject([{ weekday: 3, hour: 20 }]);
  });

  it.each(['8:00', '24:00', '08:60', ''])('rejects the time "%s"', async (time) => {
    await expect(scheduler.schedule(time, [1])).rejects.toThrow('HH:mm');
  });
});

it('cancels the given notifications', async () => {
  await scheduler.cancel(await scheduler.schedule('08:00', [1, 2]));
  expect(getTriggers()).toEqual([]);
});

it('lists a foreground reminder without a banner or a sound', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

describe('system settings', () => {
  it.each([
    [true, 'android', 31],
    [false, 'android', 30],
    [false, 'ios', '31.0'],
  ])('hasExactAlarmSetting is %s on %s %s', (expected, os, version) => {
    setPlatform(os, version);
    expect(scheduler.hasExactAlarmSetting()).toBe(expected);
  });

  it('opens the app settings for notifications', async () => {
    await scheduler.openNotificationSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the exact alarm settings', async () => {
    Linking.sendIntent.mockResolvedValue(undefined);
    await scheduler.openExactAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it('opens the app settings when the exact alarm intent does not resolve', async () => {
    Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));
    await scheduler.openExactAlarmSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
