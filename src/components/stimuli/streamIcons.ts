import type { Stream } from '@/domain/streams';

import type { IconName } from '../Icon';

export const STREAM_ICONS: Record<Stream, IconName> = {
  position: 'grid',
  position2: 'grid',
  position3: 'grid',
  position4: 'grid',
  color: 'color-palette',
  color2: 'color-palette',
  color3: 'color-palette',
  color4: 'color-palette',
  image: 'image',
  image2: 'image',
  image3: 'image',
  image4: 'image',
  shape: 'shapes',
  symbol: 'eye',
  symbolToAudio: 'eye-outline',
  audioToSymbol: 'volume-high-outline',
  audio: 'volume-high',
  audio2: 'musical-notes',
  arithmetic: 'calculator',
};
