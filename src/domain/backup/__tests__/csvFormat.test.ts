import { FIXTURE_TEXT } from '@test/backupFiles';
import Papa from 'papaparse';

import { CSV_FORMAT } from '../csvFormat';
import { decodeTrialLog } from '../trialLog';

const fixture = JSON.parse(FIXTURE_TEXT);

function formatCsv(modeId, profileName = 'Me') {
  const { trialLog, ...session } = fixture.sessions.find((other) => other.modeId === modeId);
  const profiles = [{ id: session.profileId, name: profileName }];
  const record = { session, trials: decodeTrialLog(session, trialLog) };
  return CSV_FORMAT.formatHeader(profiles, '') + CSV_FORMAT.formatSession(record, profiles);
}

function getRows(modeId, profileName) {
  const result = Papa.parse(formatCsv(modeId, profileName), { header: true, skipEmptyLines: true });
  expect(result.errors).toEqual([]);
  return result.data;
}

function getRow(modeId, trialNumber, stream) {
  return getRows(modeId).find((row) => row.trial === String(trialNumber) && row.stream === stream);
}

it('starts with a BOM', () => {
  expect(formatCsv('classic')).toMatch(/^\uFEFFprofile_name,/);
});

it('has one row per trial and stream', () => {
  expect(getRows('position-color-audio-audio2.crab.x4')).toHaveLength(22 * 10);
});

it('describes a hit with its session and settings', () => {
  expect(getRow('classic', 8, 'position')).toEqual({
    profile_name: 'Me',
    profile_id: 'db5b5fab-8f4d-4e27-9da1-494c73cf256d',
    session_id: '3d0840fb-4153-4363-b672-4ba08329c05b',
    started_at: '2026-01-05T09:00:00.000Z',
    local_date: '2026-01-05',
    mode_id: 'classic',
    n: '2',
    trial_count: '22',
    grid_size: '3',
    sound_set_id: 'letters',
    interval_ms: '3000',
    display_ms: '500',
    match_rate: '0.3',
    session_score: '0.4444444444444444',
    level_change: '0',
    trial: '8',
    reference_trial: '6',
    stream: 'position',
    stimulus: '1',
    reference_stimulus: '1',
    target: '1',
    response: '1',
    outcome: 'hit',
    response_ms: '1266',
    operator: '',
    expected_answer: '',
    answer: '',
  });
});

it('leaves the reference and outcome of an unscored trial empty', () => {
  expect(getRow('classic', 1, 'audio')).toMatchObject({ reference_trial: '', outcome: '' });
});

it('gives the mirrored reference of a crab trial', () => {
  expect(getRow('preset.crab-back', 6, 'position')).toMatchObject({ reference_trial: '1' });
});

it('compares a cross-modal stimulus with the other channel', () => {
  expect(getRow('position-color-crossmodal', 5, 'symbolToAudio')).toMatchObject({
    stimulus: '5',
    reference_stimulus: '5',
  });
});

it('gives the operands, the operator and a negative answer of an arithmetic trial', () => {
  expect(getRow('preset.arithmetic', 9, 'arithmetic')).toMatchObject({
    reference_stimulus: '6',
    operator: 'subtract',
    stimulus: '8',
    expected_answer: '-2',
    answer: '-2',
  });
});

it.each(['Мария', '記憶 🧠', 'Smith, "Jo"'])('keeps the profile name %s', (name) => {
  expect(getRows('classic', name)[0].profile_name).toBe(name);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('marks the profile name %s as text', (name) => {
  expect(getRows('classic', name)[0].profile_name).toBe(`'${name}`);
});
