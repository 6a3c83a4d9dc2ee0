import path from 'node:path';

import { decodeAudioFile } from './ffmpeg';
import type { Signal } from './signal';

export const VOICE_DIRECTORY = '/usr/share/asterisk/sounds/en_US_f_Allison';

/** The native rate of G.722. */
const SAMPLE_RATE_HZ = 16_000;

/** `recordingName` is relative to `VOICE_DIRECTORY` and has no extension, such as `letters/h`. */
export function decodeRecording(recordingName: string): Signal {
  return decodeAudioFile(path.join(VOICE_DIRECTORY, `${recordingName}.g722`), SAMPLE_RATE_HZ);
}
