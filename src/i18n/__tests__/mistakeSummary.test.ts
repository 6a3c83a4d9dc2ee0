import { buildScriptedSession, type SessionScript } from '@test/scriptedSession';

import { summarizeMistakes } from '../mistakeSummary';

const NO_REPEATS = [0, 1, 2, 3, 5, 6, 7, 0];

/** At 2-back, trials 2 and 3 are targets. */
const TWO_TARGETS = [0, 1, 0, 1, 5, 6, 7, 2];

/** At 2-back, trials 2 and 5 are lures. */
const TWO_LURES = [0, 1, 1, 2, 3, 3, 5, 6];

function summarizeClassic(
  channels: SessionScript['channels'],
  responseMs?: SessionScript['responseMs'],
) {
  return summarizeMistakes(
    buildScriptedSession({
      modeId: 'classic',
      n: 2,
      channels: { position: NO_REPEATS, audio: NO_REPEATS, ...channels },
      responseMs,
    }),
  );
}

test('says so when there is no mistake', () => {
  expect(summarizeClassic({})).toBe('No mistakes in this session');
});

test('gives the one-based trial number of a single mistake', () => {
  expect(summarizeClassic({ audio: TWO_TARGETS }, { audio: { 2: 500 } })).toBe(
    'One missed sound, at trial 4',
  );
});

test('says when a single false alarm was a lure', () => {
  expect(summarizeClassic({ position: TWO_LURES }, { position: { 2: 500 } })).toBe(
    'One false alarm on position, at trial 3, was one step off',
  );
});

test('says when both false alarms were lures', () => {
  expect(summarizeClassic({ audio: TWO_LURES }, { audio: { 2: 500, 5: 500 } })).toBe(
    'Both false alarms were one step off',
  );
});

test('counts the lures when they are most of the false alarms', () => {
  expect(summarizeClassic({ audio: TWO_LURES }, { audio: { 2: 500, 5: 500, 7: 500 } })).toBe(
    '2 of 3 false alarms were one step off',
  );
});

test('names the modality that has most of the mistakes', () => {
  expect(summarizeClassic({ audio: TWO_TARGETS }, { position: { 4: 500 } })).toBe(
    '2 of 3 mistakes were missed sounds',
  );
});

test('names only the type when no modality has a majority', () => {
  expect(summarizeClassic({ audio: TWO_TARGETS, position: TWO_TARGETS })).toBe(
    'All 4 mistakes were missed matches',
  );
});

test('lists the counts when no type has a majority', () => {
  expect(summarizeClassic({ audio: TWO_TARGETS }, { position: { 4: 500, 5: 500 } })).toBe(
    '2 missed matches and 2 false alarms',
  );
});

test('tells wrong answers from blank ones', () => {
  const record = buildScriptedSession({
    modeId: 'preset.arithmetic',
    n: 1,
    channels: { number: [1, 2, 3], operator: [0, 0, 0] },
    answers: { 1: 9 },
  });

  expect(summarizeMistakes(record)).toBe('1 wrong answer and 1 blank answer');
});
