import { createSimulatedTrainee } from '@dev/simulatedTrainee';
import { buildProfile, buildSessionResult, NOW_MS } from '@test/builders';

import { MODES } from '@/domain/modes';
import { getTrialSequence, type SessionRecord } from '@/domain/session';
import { summarizeMistakes } from '@/i18n/mistakeSummary';

import { listSessionSettings } from '../sessionSettings';
import { buildStreamMetrics } from '../streamMetrics';
import { buildLogCells, getLogRowLabel } from '../trialLog';

const RECORDS = [
  ...createSimulatedTrainee({
    sessionCount: MODES.length,
    modes: 'all',
    seed: 1,
    endTimeMs: NOW_MS,
  }).sessions,
];

function buildLog(record: SessionRecord) {
  const sequence = getTrialSequence(record);
  return record.trials.map((trial) => buildLogCells(sequence, record.session.settings, trial));
}

function buildRecord(modeId: string) {
  return buildSessionResult({ profile: buildProfile({ modeId }) });
}

test("every mode's detail has no missing value in its text", () => {
  const texts = RECORDS.flatMap((record) => [
    summarizeMistakes(record),
    JSON.stringify([buildStreamMetrics(record), listSessionSettings(record.session)]),
    ...buildLog(record).map((cells, trialIndex) => getLogRowLabel(trialIndex, cells)),
  ]);

  expect(texts.filter((text) => /undefined|NaN|Infinity/.test(text))).toEqual([]);
});

test("every mode's log explains exactly the mistakes that its score counts", () => {
  for (const record of RECORDS) {
    const { modeId, perStream } = record.session;
    const expected = perStream.reduce((sum, score) => sum + score.misses + score.falseAlarms, 0);

    const explainedCells = buildLog(record)
      .flat()
      .filter(({ explanation }) => explanation !== null);

    expect([modeId, explainedCells.length]).toEqual([modeId, expected]);
  }
});

test('arithmetic lists no grid, sound set or match rate', () => {
  const settings = listSessionSettings(buildRecord('preset.arithmetic').session);

  expect(settings.map(({ name }) => name)).toEqual(['Trials', 'Time per trial', 'Display time']);
});

test('a mode with two sounds lists both sets', () => {
  expect(listSessionSettings(buildRecord('audio-audio2').session)).toContainEqual({
    name: 'Sound set',
    value: 'Letters + Piano',
  });
});
