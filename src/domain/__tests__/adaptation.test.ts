import { adaptLevel } from '../adaptation';

function adaptFrom(currentN: number, failStreak: number, overall: number) {
  return adaptLevel({ adaptive: true, currentN, failStreak }, overall);
}

test('raises n by 1 when every stream scores 0.8', () => {
  expect(adaptFrom(2, 2, 4 / 5)).toEqual({
    reason: 'raised',
    levelChange: 1,
    currentN: 3,
    failStreak: 0,
  });
});

test('keeps n just below 0.8', () => {
  expect(adaptFrom(2, 0, 0.799)).toMatchObject({ reason: 'belowRaiseThreshold', currentN: 2 });
});

test('resets failStreak at exactly 0.5', () => {
  expect(adaptFrom(3, 2, 0.5)).toMatchObject({ currentN: 3, failStreak: 0 });
});

test('counts a score below 0.5', () => {
  expect(adaptFrom(3, 1, 0.49)).toEqual({
    reason: 'lowScore',
    levelChange: 0,
    currentN: 3,
    failStreak: 2,
  });
});

test('lowers n by 1 at the third low score', () => {
  expect(adaptFrom(3, 2, 0.4)).toEqual({
    reason: 'lowered',
    levelChange: -1,
    currentN: 2,
    failStreak: 0,
  });
});

test('stays at n = 12', () => {
  expect(adaptFrom(12, 1, 1)).toEqual({
    reason: 'atMaximum',
    levelChange: 0,
    currentN: 12,
    failStreak: 0,
  });
});

test('stays at n = 1', () => {
  expect(adaptFrom(1, 2, 0)).toEqual({
    reason: 'atMinimum',
    levelChange: 0,
    currentN: 1,
    failStreak: 0,
  });
});

test.each([0, 1])('changes nothing at a score of %d when adaptation is off', (overall) => {
  expect(adaptLevel({ adaptive: false, currentN: 3, failStreak: 2 }, overall)).toEqual({
    reason: 'adaptationOff',
    levelChange: 0,
    currentN: 3,
    failStreak: 2,
  });
});
