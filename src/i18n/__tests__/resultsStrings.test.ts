import { buildProfile, buildSessionResult } from '@test/builders';

import { adaptLevel } from '@/domain/adaptation';

import { describeAdaptation } from '../resultsStrings';

/** Position is perfect, and Sound has `soundHits` of 10. */
function describeSession(profileOverrides, soundHits: number) {
  const profile = buildProfile(profileOverrides);
  const result = buildSessionResult({ profile });
  const [position, audio] = result.session.perStream;
  const score = soundHits / 10;
  const perStream = [position, { ...audio, hits: soundHits, misses: 10 - soundHits, score }];
  const { title, reason } = describeAdaptation({
    ...result,
    session: { ...result.session, perStream },
    adaptation: adaptLevel(profile, score),
  });
  return `${title}. ${reason}`;
}

test.each([
  [{}, 8, 'On to 3-back. Every stream reached 80%.'],
  [{ currentN: 12 }, 9, 'Staying at 12-back. Every stream reached 80%. This is the highest level.'],
  [{}, 6, 'Staying at 2-back. Sound scored 60%. Reach 80% in every stream to move up.'],
  [
    { failStreak: 1 },
    4,
    'Staying at 2-back. Sound scored 40%. That’s 2 of 3 scores under 50% before the level drops.',
  ],
  [
    { failStreak: 2 },
    4,
    'Down to 1-back. Sound scored 40%. After 3 scores under 50% in a row, the level drops by one.',
  ],
  [
    { failStreak: 2, currentN: 1 },
    4,
    'Staying at 1-back. Sound scored 40%. That’s 3 scores under 50% in a row, but this is the lowest level.',
  ],
  [
    { adaptive: false },
    9,
    'Staying at 2-back. Sound scored 90%. Your level is fixed in Mode settings.',
  ],
])(
  'a profile with %j and %d sound hits reads "%s"',
  (profileOverrides, soundHits, expectedText) => {
    expect(describeSession(profileOverrides, soundHits)).toBe(expectedText);
  },
);
