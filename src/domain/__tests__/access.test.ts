import { buildProfile } from '@test/builders';

import { canAccess, restrictProfile } from '../access';
import { MODES } from '../modes';
import { SOUND_SETS } from '../soundSets';

const PREMIUM_PROFILE = buildProfile({
  modeId: 'preset.crab-back',
  currentN: 5,
  settings: { gridSize: 5, soundSetId: 'piano', trialsBase: 40 },
});

test('classic is the only free mode', () => {
  const freeModes = MODES.filter(({ id }) => canAccess({ kind: 'mode', modeId: id }, false));
  expect(freeModes.map(({ id }) => id)).toEqual(['classic']);
});

test('letters is the only free sound set', () => {
  const freeSets = SOUND_SETS.filter(({ id }) =>
    canAccess({ kind: 'soundSet', soundSetId: id }, false),
  );
  expect(freeSets.map(({ id }) => id)).toEqual(['letters']);
});

test('without premium, locked choices fall back and the rest stays', () => {
  expect(restrictProfile(PREMIUM_PROFILE, false)).toEqual(
    buildProfile({ currentN: 5, settings: { trialsBase: 40 } }),
  );
});

test('with premium, a profile is unchanged', () => {
  expect(restrictProfile(PREMIUM_PROFILE, true)).toEqual(PREMIUM_PROFILE);
});
