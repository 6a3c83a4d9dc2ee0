import { systemClock } from '@/services/clock/clock';
import { createDeviceLifecycle } from '@/services/lifecycle/deviceLifecycle';
import { getDeviceLocaleSettings } from '@/services/locale/deviceLocale';
import { createDeviceSoundPlayer } from '@/services/sound/deviceSoundPlayer';
import { createFakeScheduler } from '@test/fakes/scheduler.fake';
import { randomUUID } from 'expo-crypto';

import { createFakeBilling } from '../billing.fake';
import type { DevServices } from '../devServices';
import { createSeededRandom } from '../seededRandom';
import { emulateDevice } from './deviceEmulation';
import { openPreviewConnection } from './previewDatabase';
import { createPreviewFileTransfer } from './previewFileTransfer';
import { createPreviewKeyboard } from './previewKeyboard';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewTimePicker } from './previewTimePicker';

/** Real SQLite and real audio, with fakes for what a browser lacks. */
export function createPreviewServices(queryString: string): DevServices {
  const options = parsePreviewOptions(queryString);
  emulateDevice();
  return {
    billing: createFakeBilling({
      outcome: options.billing,
      purchaseState: options.premium === '1' ? 'owned' : 'none',
      delayMs: 400,
    }),
    clock: systemClock,
    createId: randomUUID,
    dialogs: {
      requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    },
    fileTransfer: createPreviewFileTransfer(),
    getLocaleSettings: getDeviceLocaleSettings,
    haptics: { playPattern: () => undefined },
    keyboard: createPreviewKeyboard(),
    lifecycle: createDeviceLifecycle(),
    openSqlConnection: () => openPreviewConnection(options),
    random: options.seed === undefined ? Math.random : createSeededRandom(options.seed),
    scheduler: createFakeScheduler({ promptResult: options.notifications }),
    soundPlayer: createDeviceSoundPlayer(),
    systemUi: {
      hideSplashScreen: () => undefined,
      applyTheme(_preference, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor;
      },
    },
    timePicker: createPreviewTimePicker(),
  };
}
