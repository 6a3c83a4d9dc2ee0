import type { TileContent } from '@/components/stimuli/tileContents';
import { sessionStrings } from '@/i18n/sessionStrings';
import { stimulusStrings } from '@/i18n/stimulusStrings';

/** What the tile shows, in words. Empty in a mode that has only sounds. */
export function getTileDetails(content: TileContent, gridSize: number): string[] {
  const { cell, colorIndex, imageIndex, shapeIndex, text } = content;
  return [
    cell !== undefined &&
      sessionStrings.cell(Math.floor(cell / gridSize) + 1, (cell % gridSize) + 1),
    colorIndex !== undefined && stimulusStrings.colors[colorIndex],
    imageIndex !== undefined && stimulusStrings.images[imageIndex],
    shapeIndex !== undefined && stimulusStrings.shapes[shapeIndex],
    text,
  ].filter((detail) => typeof detail === 'string');
}

/** "Tile 2: row 1, column 3, Orange" */
export function describeTile(content: TileContent, gridSize: number): string {
  const details = getTileDetails(content, gridSize).join(', ') || sessionStrings.listen;
  return `${sessionStrings.tileName(content.objectNumber)}: ${details}`;
}
