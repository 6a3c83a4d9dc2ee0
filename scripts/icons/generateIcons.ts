/** Writes the PNG files in `assets/icons/`. Needs rsvg-convert (Debian package librsvg2-bin). */
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { ICONS } from './artwork';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/icons');

if (spawnSync('rsvg-convert', ['--version']).status !== 0) {
  console.error('Cannot generate icons. Missing program: rsvg-convert (Debian: librsvg2-bin)');
  process.exit(1);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, sizePx, svg } of ICONS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  execFileSync(
    'rsvg-convert',
    [`--width=${sizePx}`, `--height=${sizePx}`, `--output=${outputPath}`],
    { input: svg },
  );
  console.log(`${fileName}: ${sizePx}×${sizePx}`);
}
