import type { IconName } from '../Icon';

/** The image stream by channel value, in the order of `stimulusStrings.images`. */
export const IMAGE_ICONS: readonly IconName[] = [
  'paper-plane',
  'fish',
  'key',
  'umbrella',
  'car',
  'paw',
  'moon',
  'home',
];

/**
 * The shape stream by channel value, in the order of `stimulusStrings.shapes`. Paths are in a
 * 100 × 100 box. `centerY` is where the picture inside has the most room, and `imageRatio` is the
 * largest picture that fits there, as a fraction of the tile.
 */
export const SHAPES = [
  { centerY: 50, imageRatio: 0.52, path: 'M50 8a42 42 0 1 0 0 84a42 42 0 1 0 0-84Z' },
  { centerY: 50, imageRatio: 0.52, path: 'M15 15H85V85H15Z' },
  { centerY: 62, imageRatio: 0.36, path: 'M50 6L95 87H5Z' },
  { centerY: 50, imageRatio: 0.42, path: 'M50 5L95 50L50 95L5 50Z' },
  {
    centerY: 54,
    imageRatio: 0.39,
    path: 'M50 5L67 31L96 39L77 63L78 93L50 82L22 93L23 63L4 39L33 31Z',
  },
  {
    centerY: 48,
    imageRatio: 0.44,
    path: 'M50 92C20 70 6 54 6 35C6 10 40 4 50 23C60 4 94 10 94 35C94 54 80 70 50 92Z',
  },
  { centerY: 50, imageRatio: 0.42, path: 'M27 6H73V27H94V73H73V94H27V73H6V27H27Z' },
  { centerY: 46, imageRatio: 0.48, path: 'M15 10H85V52C85 72 68 86 50 94C32 86 15 72 15 52Z' },
] as const;
