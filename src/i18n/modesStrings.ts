import type { Mode } from '@/domain/modes';

import { formatCount, formatLevel, joinDetails } from './format';

/** By mode id, for the modes whose name does not list their streams. */
const DESCRIPTIONS: Partial<Record<string, string>> = {
  classic: 'Position and sound',
  'preset.arithmetic': 'Calculate with an earlier number',
  'preset.crab-back': 'Match each block in reverse',
  'preset.image-pairs': 'A picture in a shape, no sound',
  crossmodal: 'Match what you see and hear',
  'position-color-audio': 'Position, color, sound',
  'position-color-image-audio': 'Position, color, image, sound',
  'position-color-image-audio-audio2': 'Position, color, image, 2\u00a0sounds',
};

const ORDER_NAMES = { forward: 'Forward', crab: 'Crab' };

export const modesStrings = {
  title: 'Modes',
  presets: 'Presets',
  workshop: 'Workshop',
  workshopSize: (combinationCount: number, variantCount: number) =>
    joinDetails(formatCount(combinationCount, 'combination'), formatCount(variantCount, 'variant')),
  streamCount: (count: number) => formatCount(count, 'stream'),
  variantCount: (count: number) => formatCount(count, 'variant'),
  descriptions: DESCRIPTIONS,
  active: 'Current mode',
  order: 'Order',
  orderNames: ORDER_NAMES,
  objects: 'Objects',
  objectCount: (count: number) => formatCount(count, 'object'),
  variant: ({ crab, objects }: Mode) =>
    joinDetails(ORDER_NAMES[crab ? 'crab' : 'forward'], objects > 1 && `${objects}\u00a0objects`),
  activeLevel: (n: number) => `Your current mode, at ${formatLevel(n)}`,
  resumedLevel: (n: number) => `Continues at ${formatLevel(n)}`,
  initialLevel: (n: number) => `Starts at ${formatLevel(n)}`,
  choose: 'Use this mode',
  keep: 'Keep this mode',
} as const;
