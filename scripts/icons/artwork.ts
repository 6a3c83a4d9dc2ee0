/** SVG documents of the app icon. All lengths are in units of a `CANVAS_SIZE` square. */
const CANVAS_SIZE = 1024;
const GRADIENT_START = '#5252CC';
const GRADIENT_END = '#7C45E8';

const LIT_CELL_INDEX = 2;
const CENTER_CELL_INDEX = 4;
/** Relative to the side of a cell. */
const GAP_RATIO = 0.16;
const CELL_RADIUS_RATIO = 0.26;

const ICON_GRID_SIZE = 620;
/** The grid's corners stay inside Android's safe zone, a circle of 66 dp on a 108 dp layer. */
const ADAPTIVE_GRID_SIZE = 420;
const NOTIFICATION_GRID_SIZE = 896;
const TILE_RADIUS = 230;

const UNLIT_OPACITY = 0.3;
/** Android tints single-colour icons, which lowers the contrast of translucent cells. */
const SINGLE_COLOR_UNLIT_OPACITY = 0.45;

function drawGrid(gridSize: number, unlitOpacity: number): string {
  const cellSize = gridSize / (3 + 2 * GAP_RATIO);
  const pitch = cellSize * (1 + GAP_RATIO);
  const margin = (CANVAS_SIZE - gridSize) / 2;
  return Array.from({ length: 9 }, (_, index) => index)
    .filter((index) => index !== CENTER_CELL_INDEX)
    .map(
      (index) => `<rect
        x="${margin + (index % 3) * pitch}" y="${margin + Math.floor(index / 3) * pitch}"
        width="${cellSize}" height="${cellSize}" rx="${cellSize * CELL_RADIUS_RATIO}"
        fill="#FFFFFF" fill-opacity="${index === LIT_CELL_INDEX ? 1 : unlitOpacity}"/>`,
    )
    .join('');
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="hero" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="${GRADIENT_START}"/>
      <stop offset="1" stop-color="${GRADIENT_END}"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#hero)"/>`;
}

function createSvg(...layers: string[]): string {
  const viewBox = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>`;
}

interface Icon {
  readonly fileName: string;
  readonly sizePx: number;
  readonly svg: string;
}

export const ICONS: readonly Icon[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    svg: createSvg(drawBackground(0), drawGrid(ICON_GRID_SIZE, UNLIT_OPACITY)),
  },
  {
    fileName: 'adaptive-foreground.png',
    sizePx: 1024,
    svg: createSvg(drawGrid(ADAPTIVE_GRID_SIZE, UNLIT_OPACITY)),
  },
  { fileName: 'adaptive-background.png', sizePx: 1024, svg: createSvg(drawBackground(0)) },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    svg: createSvg(drawGrid(ADAPTIVE_GRID_SIZE, SINGLE_COLOR_UNLIT_OPACITY)),
  },
  {
    fileName: 'splash.png',
    sizePx: 1024,
    svg: createSvg(drawBackground(TILE_RADIUS), drawGrid(ICON_GRID_SIZE, UNLIT_OPACITY)),
  },
  {
    fileName: 'notification.png',
    sizePx: 96,
    svg: createSvg(drawGrid(NOTIFICATION_GRID_SIZE, SINGLE_COLOR_UNLIT_OPACITY)),
  },
];
