import { randomUUID } from 'expo-crypto';

import { createDeviceBilling } from './billing/deviceBilling';
import { systemClock } from './clock/clock';
import { createDeviceDialogs } from './dialogs/deviceDialogs';
import { createDeviceFileTransfer } from './fileTransfer/deviceFileTransfer';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createDeviceKeyboard } from './keyboard/deviceKeyboard';
import { createDeviceLifecycle } from './lifecycle/deviceLifecycle';
import { getDeviceLocaleSettings } from './locale/deviceLocale';
import { createDeviceScheduler } from './scheduler/deviceScheduler';
import type { Services } from './services';
import { createDeviceSoundPlayer } from './sound/deviceSoundPlayer';
import { openDeviceSqlConnection } from './sql/deviceSqlConnection';
import { createDeviceSystemUi } from './systemUi/deviceSystemUi';
import { createDeviceTimePicker } from './timePicker/deviceTimePicker';

export function createDeviceServices(): Services {
  return {
    billing: createDeviceBilling(),
    clock: systemClock,
    createId: randomUUID,
    dialogs: createDeviceDialogs(),
    fileTransfer: createDeviceFileTransfer(),
    getLocaleSettings: getDeviceLocaleSettings,
    haptics: deviceHaptics,
    keyboard: createDeviceKeyboard(),
    lifecycle: createDeviceLifecycle(),
    openSqlConnection: openDeviceSqlConnection,
    random: Math.random,
    scheduler: createDeviceScheduler(),
    soundPlayer: createDeviceSoundPlayer(),
    systemUi: createDeviceSystemUi(),
    timePicker: createDeviceTimePicker(),
  };
}
