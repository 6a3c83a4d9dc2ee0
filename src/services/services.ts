import type { Random } from '@/domain/random';

import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { Dialogs } from './dialogs/dialogs';
import type { FileTransfer } from './fileTransfer/fileTransfer';
import type { Haptics } from './haptics/haptics';
import type { Keyboard } from './keyboard/keyboard';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { LocaleSettings } from './locale/locale';
import type { Scheduler } from './scheduler/scheduler';
import type { SoundPlayer } from './sound/soundPlayer';
import type { SqlConnection } from './sql/sqlConnection';
import type { SystemUi } from './systemUi/systemUi';
import type { TimePicker } from './timePicker/timePicker';

/** Everything that the app takes from the device. An entry point passes it to `Root`. */
export interface Services {
  billing: Billing;
  clock: Clock;
  createId: () => string;
  dialogs: Dialogs;
  fileTransfer: FileTransfer;
  getLocaleSettings: () => LocaleSettings;
  haptics: Haptics;
  keyboard: Keyboard;
  lifecycle: Lifecycle;
  openSqlConnection: () => Promise<SqlConnection>;
  random: Random;
  scheduler: Scheduler;
  soundPlayer: SoundPlayer;
  systemUi: SystemUi;
  timePicker: TimePicker;
}
