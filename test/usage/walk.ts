import type { Random } from '@/domain/random';

import type { FakeServices } from '../fakeServices';

/** What the actions and the invariants of one random walk share. */
export interface Walk {
  services: FakeServices;
  random: Random;
  /** How often each control was pressed, by pathname and label. */
  pressCounts: Map<string, number>;
}

export interface Action {
  description: string;
  perform: () => Promise<unknown>;
  /** The title of the dialog that the action confirms. */
  confirmedTitle?: string;
  /** Lets time pass in the foreground, so a running session can end only by finishing. */
  isWait?: boolean;
}
