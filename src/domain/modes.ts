import modeCatalogue from '@/content/modes.json';

import type { Stream } from './streams';

export interface Mode {
  /** Stored in user data, so it never changes. */
  id: string;
  name: string;
  /** Shared by the variants of one workshop combination. Null for a preset. */
  combinationId: string | null;
  combinationName: string | null;
  family: 'classic' | 'workshop' | 'preset';
  streams: readonly Stream[];
  crab: boolean;
  objects: number;
  premium: boolean;
  initialN: number;
  defaultIntervalMs: number;
}

export const MODES = modeCatalogue as readonly Mode[];

export const CLASSIC_MODE_ID = 'classic';

const MODES_BY_ID = new Map(MODES.map((mode) => [mode.id, mode]));

export function isModeId(modeId: string): boolean {
  return MODES_BY_ID.has(modeId);
}

export function getMode(modeId: string): Mode {
  const mode = MODES_BY_ID.get(modeId);
  if (!mode) throw new RangeError(`modeId "${modeId}" is not in modes.json`);
  return mode;
}
