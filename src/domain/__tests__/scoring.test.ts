import backup from '@test/fixtures/backup-v1.json';

import { createRange } from '../arrays';
import { getMode } from '../modes';
import { getStreamPercent, scoreSession } from '../scoring';
import { buildTrials, setResponse } from '../trials';

function rebuildSequence({ modeId, n, trials: trialCount, trialLog }) {
  const rule = { mode: getMode(modeId), n };
  const stimuli = createRange(trialCount).map((index) =>
    Object.fromEntries(Object.entries(trialLog.stimuli).map(([name, row]) => [name, row[index]])),
  );
  const trials = buildTrials(rule, stimuli).map((trial) =>
    rule.mode.streams.reduce(
      (answered, stream) => setResponse(answered, stream, trialLog.responseMs[stream][trial.index]),
      { ...trial, answer: trialLog.answers?.[trial.index] ?? null },
    ),
  );
  return { ...rule, trials };
}

describe.each(backup.sessions)('a $modeId session scored by another implementation', (session) => {
  const sequence = rebuildSequence(session);

  test('gets the same targets', () => {
    const targets = sequence.mode.streams.map((stream) => [
      stream,
      sequence.trials.filter((trial) => trial.targets.includes(stream)).map(({ index }) => index),
    ]);
    expect(Object.fromEntries(targets)).toEqual(session.trialLog.targets);
  });

  test('gets the same scores', () => {
    expect(scoreSession(sequence)).toEqual({
      perStream: session.perStream,
      overall: session.overall,
    });
  });
});

test('a stream without targets or responses scores 1', () => {
  const rule = { mode: getMode('position'), n: 1 };
  const trials = buildTrials(rule, [{ position: 0 }, { position: 1 }]);
  expect(scoreSession({ ...rule, trials }).overall).toBe(1);
});

test.each([
  [39, 10, 79],
  [29, 71, 29],
  [2, 1, 66],
  [4, 1, 80],
])('%d hits and %d misses round down to %d percent', (hits, misses, expectedPercent) => {
  expect(getStreamPercent({ hits, misses, falseAlarms: 0, correctRejections: 0 })).toBe(
    expectedPercent,
  );
});
