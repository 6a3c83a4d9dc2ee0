import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { SOUND_FONT_PATH } from './soundFont';
import { VOICE_DIRECTORY } from './voice';

/** Returns the Debian packages that the generator needs and does not find. */
export function findMissingPackages(): string[] {
  const availability = {
    ffmpeg: canRunProgram('ffmpeg', '-version'),
    fluidsynth: canRunProgram('fluidsynth', '--version'),
    'fluid-soundfont-gm': existsSync(SOUND_FONT_PATH),
    'asterisk-core-sounds-en-g722': existsSync(`${VOICE_DIRECTORY}/letters/a.g722`),
  };
  return Object.entries(availability)
    .filter(([, isAvailable]) => !isAvailable)
    .map(([packageName]) => packageName);
}

function canRunProgram(program: string, versionFlag: string): boolean {
  return spawnSync(program, [versionFlag]).status === 0;
}
