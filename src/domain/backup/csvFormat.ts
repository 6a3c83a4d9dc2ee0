import Papa from 'papaparse';

import { getElement } from '../arrays';
import type { Profile } from '../profile';
import { getOutcome } from '../scoring';
import { getTrialSequence, type Session, type SessionRecord } from '../session';
import { getCurrentChannel, getReferenceChannel, type Stream } from '../streams';
import {
  getChannelValue,
  getExpectedAnswer,
  getReferenceIndex,
  type Trial,
  type TrialSequence,
} from '../trials';
import type { ExportFormat } from './exportFormat';

/** Without it, Excel reads UTF-8 as the system's code page and garbles non-Latin names. */
const BOM = '\uFEFF';

const NEWLINE = '\r\n';

/** A spreadsheet evaluates a cell that starts with one of these. Papa prefixes an apostrophe. */
const FORMULA_START = /^[=+\-@]/;

/** By the value of the `operator` channel. Words, since "+" would start a formula. */
const OPERATOR_NAMES = ['add', 'subtract', 'multiply', 'divide'];

type Cell = string | number | null | undefined;

const SESSION_COLUMNS: Record<string, (session: Session, profile?: Profile) => Cell> = {
  profile_name: (_session, profile) => profile?.name,
  profile_id: ({ profileId }) => profileId,
  session_id: ({ id }) => id,
  started_at: ({ startedAt }) => startedAt,
  local_date: ({ localDate }) => localDate,
  mode_id: ({ modeId }) => modeId,
  n: ({ n }) => n,
  trial_count: ({ trials }) => trials,
  grid_size: ({ settings }) => settings.gridSize,
  sound_set_id: ({ settings }) => settings.soundSetId,
  interval_ms: ({ settings }) => settings.intervalMs,
  display_ms: ({ settings }) => settings.displayMs,
  match_rate: ({ settings }) => settings.matchRate,
  session_score: ({ overall }) => overall,
  level_change: ({ levelChange }) => levelChange,
};

interface TrialRow {
  sequence: TrialSequence;
  trial: Trial;
  reference: Trial | null;
  stream: Stream;
}

const TRIAL_COLUMNS: Record<string, (row: TrialRow) => Cell> = {
  trial: ({ trial }) => trial.index + 1,
  reference_trial: ({ reference }) => reference && reference.index + 1,
  stream: ({ stream }) => stream,
  stimulus: ({ trial, stream }) =>
    trial.stimuli[stream === 'arithmetic' ? 'number' : getCurrentChannel(stream)],
  reference_stimulus: ({ reference, stream }) =>
    reference?.stimuli[stream === 'arithmetic' ? 'number' : getReferenceChannel(stream)],
  target: ({ trial, stream }) => Number(trial.targets.includes(stream)),
  response: ({ trial, stream }) => Number(trial.responses.includes(stream)),
  outcome: ({ sequence, trial, stream }) => getOutcome(sequence, trial.index, stream),
  response_ms: ({ trial, stream }) => trial.responseMs[stream],
  operator: ({ trial, stream }) =>
    stream === 'arithmetic' ? OPERATOR_NAMES[getChannelValue(trial.stimuli, 'operator')] : null,
  expected_answer: ({ sequence, trial, stream }) =>
    stream === 'arithmetic' ? getExpectedAnswer(sequence, trial.index) : null,
  answer: ({ trial, stream }) => (stream === 'arithmetic' ? trial.answer : null),
};

function getTrialRows(record: SessionRecord): TrialRow[] {
  const sequence = getTrialSequence(record);
  const { trials } = sequence;
  return trials.flatMap((trial) => {
    const referenceIndex = getReferenceIndex(sequence, trial.index);
    const reference = referenceIndex === null ? null : getElement(trials, referenceIndex);
    return sequence.mode.streams.map((stream) => ({ sequence, trial, reference, stream }));
  });
}

/** The session's cells are escaped once. Trial cells are numbers and identifiers, which need none. */
function formatSession(record: SessionRecord, profiles: readonly Profile[]): string {
  const profile = profiles.find(({ id }) => id === record.session.profileId);
  const sessionText = Papa.unparse(
    [Object.values(SESSION_COLUMNS).map((getCell) => getCell(record.session, profile))],
    { escapeFormulae: FORMULA_START },
  );
  const trialColumns = Object.values(TRIAL_COLUMNS);
  return getTrialRows(record)
    .map((row) => [sessionText, ...trialColumns.map((getCell) => getCell(row))].join(',') + NEWLINE)
    .join('');
}

/** One row per trial and stream. It cannot be imported, so it has no size limit. */
export const CSV_FORMAT: ExportFormat = {
  extension: 'csv',
  mimeType: 'text/csv',
  maxByteCount: Infinity,
  formatHeader: () =>
    BOM + Object.keys({ ...SESSION_COLUMNS, ...TRIAL_COLUMNS }).join(',') + NEWLINE,
  formatSession,
  separator: '',
  footer: '',
};
