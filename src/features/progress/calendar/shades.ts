import type { Palette } from '@/components/theme/palette';
import { getElement } from '@/domain/arrays';

export const CELL_RADIUS = 4;

/** The alpha of the primary color, in hexadecimal, for each shade above 0 sessions. */
const SHADE_ALPHAS = ['4D', '80', 'BF', 'FF'];

export function getShadeColor(colors: Palette, shadeIndex: number): string {
  if (shadeIndex === 0) return colors.surfaceMuted;
  return colors.primary + getElement(SHADE_ALPHAS, shadeIndex - 1);
}
