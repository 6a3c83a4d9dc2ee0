import { createFakeBilling } from '@dev/billing.fake';
import { createSeededId, createSeededRandom } from '@dev/seededRandom';

import { systemClock } from '@/services/clock/clock';
import type { HapticPattern } from '@/services/haptics/haptics';
import type { LocaleSettings } from '@/services/locale/locale';

import { createFakeDialogs } from './fakes/dialogs.fake';
import { createFakeFileTransfer } from './fakes/fileTransfer.fake';
import { createFakeKeyboard } from './fakes/keyboard.fake';
import { createFakeLifecycle } from './fakes/lifecycle.fake';
import { createFakeScheduler } from './fakes/scheduler.fake';
import { createFakeSoundPlayer } from './fakes/soundPlayer.fake';
import { createSqlStorage } from './fakes/sqlStorage.fake';
import { createFakeTimePicker } from './fakes/timePicker.fake';

function createDefaultServices() {
  const storage = createSqlStorage();
  const idRandom = createSeededRandom(1001);
  const hapticPatterns: HapticPattern[] = [];
  return {
    storage,
    billing: createFakeBilling(),
    // Jest's fake timers drive it.
    clock: systemClock,
    createId: () => createSeededId(idRandom),
    dialogs: createFakeDialogs(),
    fileTransfer: createFakeFileTransfer(),
    getLocaleSettings: (): LocaleSettings => ({ uses24HourClock: true, firstWeekday: 1 }),
    haptics: {
      patterns: hapticPatterns,
      playPattern: (pattern: HapticPattern) => void hapticPatterns.push(pattern),
    },
    keyboard: createFakeKeyboard(),
    lifecycle: createFakeLifecycle(),
    openSqlConnection: async () => storage.connection,
    random: createSeededRandom(1002),
    scheduler: createFakeScheduler(),
    soundPlayer: createFakeSoundPlayer(),
    systemUi: { hideSplashScreen: jest.fn(), applyTheme: jest.fn() },
    timePicker: createFakeTimePicker(),
  };
}

export type FakeServices = ReturnType<typeof createDefaultServices>;

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultServices(), ...overrides };
}
