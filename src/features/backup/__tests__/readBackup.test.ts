import { editFixture, FIXTURE_TEXT, readContent, setFixtureField } from '@test/backupFiles';
import { createFakeFileTransfer } from '@test/fakes/fileTransfer.fake';

import { BackupError } from '@/domain/backup/backupError';
import { describeBackupProblem } from '@/i18n/backupProblemStrings';

import { BATCH_SIZE } from '../processInBatches';
import { readBackup } from '../readBackup';

const ARITHMETIC_INDEX = 3;
const MULTI_OBJECT_INDEX = 7;

async function getRejectionMessage(backupPromise) {
  const error = await backupPromise.catch((reason) => reason);
  expect(error).toBeInstanceOf(BackupError);
  return describeBackupProblem(error.problem);
}

function mapObjects(transform) {
  return JSON.stringify(JSON.parse(FIXTURE_TEXT), (_key, value) =>
    value?.constructor === Object ? transform(value) : value,
  );
}

describe('a file saved in another form', () => {
  it.each([
    ['a BOM', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t')],
    ['reversed keys', mapObjects((object) => Object.fromEntries(Object.entries(object).reverse()))],
    ['upper-case UUIDs', FIXTURE_TEXT.replace(/"[\da-f-]{36}"/g, (id) => id.toUpperCase())],
    ['times without milliseconds', FIXTURE_TEXT.replaceAll('.000Z', 'Z')],
    ['times with an offset', FIXTURE_TEXT.replaceAll('T09:00:00.000Z', 'T14:30:00+05:30')],
    ['scores of 10 digits', FIXTURE_TEXT.replace(/(0\.\d{10})\d+/g, '$1')],
    ['spaces around a name', setFixtureField('profiles.0.name', ' Me ')],
  ])('reads like the clean file with %s', async (_form, content) => {
    expect(await readContent(content)).toEqual(await readContent(FIXTURE_TEXT));
  });

  it('accepts unknown keys in every object', async () => {
    const backup = await readContent(mapObjects((object) => ({ ...object, note: 'extra' })));
    expect(backup).toMatchObject(await readContent(FIXTURE_TEXT));
  });

  it('accepts any file name', async () => {
    const fileTransfer = createFakeFileTransfer();
    fileTransfer.setFileChoice({ content: FIXTURE_TEXT, name: 'attachment (1).bin' });
    expect((await readBackup(await fileTransfer.pickFile())).sessions).toHaveLength(10);
  });
});

describe('unusual values that the app records', () => {
  it.each([
    ['a response later than intervalMs', 'sessions.0.trialLog.responseMs.position.4', 3400],
    ['a response at the onset', 'sessions.0.trialLog.responseMs.position.4', 0],
    ['a negative wrong answer', 'sessions.3.trialLog.answers.2', -999],
    ['a deleted arithmetic entry', 'sessions.3.trialLog.responseMs.arithmetic.11', 900],
    ['the previous date, west of UTC', 'sessions.0.localDate', '2026-01-04'],
    ['the next date, east of UTC', 'sessions.1.startedAt', '2026-01-05T10:00:00.000Z'],
    ['a high score with adaptation off', 'sessions.2.levelChange', 0],
    ['a lowered level', 'sessions.0.levelChange', -1],
    ['a clock that was reset', 'profiles.0.createdAt', '1970-01-01T00:05:00.000Z'],
  ])('accepts %s', async (_description, fieldPath, value) => {
    expect((await readContent(setFixtureField(fieldPath, value))).sessions).toHaveLength(10);
  });
});

describe('a file that is not a version 1 backup', () => {
  it.each([
    ['an empty file', '', 'It’s empty.'],
    ['a truncated file', FIXTURE_TEXT.slice(0, 5000), 'It’s damaged, cut short or not a JSON'],
    ['a spreadsheet', 'profile_name,n\r\nMe,2\r\n', 'not a JSON file'],
    ['UTF-16', Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le'), 'It isn’t saved as UTF-8'],
    ['Latin-1', Buffer.from(setFixtureField('profiles.0.name', 'Zoë'), 'latin1'), 'saved as UTF-8'],
    ['JSON null', 'null', 'It isn’t a Backspan export.'],
    ['another format', setFixtureField('format', 'other-app'), 'It isn’t a Backspan export.'],
    [
      'a newer version',
      setFixtureField('schemaVersion', 2),
      'newer version of Backspan. Update the app',
    ],
    ['an older version', setFixtureField('schemaVersion', 0), 'version is missing or unknown'],
    ['no version', setFixtureField('schemaVersion', undefined), 'version is missing or unknown'],
  ])('names the cause for %s', async (_description, content, expectedMessage) => {
    expect(await getRejectionMessage(readContent(content))).toContain(expectedMessage);
  });

  it('refuses 101 MB without reading it', async () => {
    const fileTransfer = createFakeFileTransfer();
    fileTransfer.setFileChoice({ content: FIXTURE_TEXT, byteCount: 101_000_000 });
    const message = await getRejectionMessage(readBackup(await fileTransfer.pickFile()));
    expect(message).toContain('It’s larger than 100 MB.');
    expect(fileTransfer.readFileNames).toEqual([]);
  });
});

describe('a backup with a bad field', () => {
  it.each([
    ['exportedAt', undefined, 'The file has no export time.'],
    ['profiles', [], 'The file has an invalid list of profiles.'],
    ['sessions', undefined, 'The file has no list of sessions.'],
    ['profiles.1', null, 'Profile 2 is damaged.'],
    ['profiles.1.id', '42', 'Profile 2 has an invalid ID.'],
    ['profiles.1.name', 'x'.repeat(31), 'Profile 2 has an invalid name.'],
    ['profiles.1.currentN', 13, 'Profile 2 has an invalid level.'],
    ['profiles.1.failStreak', 3, 'Profile 2 has an invalid count of low scores.'],
    ['profiles.1.modeId', 'telepathy', 'Profile 2 uses a mode that this version doesn’t have.'],
    ['profiles.1.settings.trialsBase', 5, 'Profile 2 has an invalid number of base trials.'],
    ['profiles.1.settings.displayMs', 2900, 'Profile 2 has an invalid display time.'],
    ['sessions.0.modeId', 'telepathy', 'Session 1 uses a mode that this version doesn’t have.'],
    ['sessions.0.settings.soundSetId', 'birds', 'Session 1 uses a sound set that this version'],
    ['sessions.0.settings.gridSize', undefined, 'Session 1 has no grid size.'],
    ['sessions.0.n', 2.5, 'Session 1 has an invalid level.'],
    ['sessions.0.durationMs', -1, 'Session 1 has an invalid duration.'],
    ['sessions.0.overall', 1.5, 'Session 1 has an invalid score.'],
    ['sessions.0.trialLog', undefined, 'Session 1 has no trial log.'],
    ['sessions.0.startedAt', '2026-01-05T09:00:00', 'Session 1 has an invalid start time.'],
    ['sessions.0.startedAt', '2026-02-30T09:00:00Z', 'Session 1 has an invalid start time.'],
    ['sessions.0.startedAt', '9999-01-05T09:00:00Z', 'Session 1 has an invalid start time.'],
    ['sessions.0.localDate', '05/01/2026', 'Session 1 has an invalid date.'],
    ['sessions.0.localDate', '2026-01-06', 'Session 1 has a date that doesn’t match'],
    ['sessions.9.profileId', '00000000-0000-4000-8000-00000000000f', 'Session 10 belongs to a'],
    ['sessions.0.trials', 23, 'Session 1 has a trial count that doesn’t match its settings.'],
    ['sessions.0.overall', 0.9, 'Session 1 has a score that doesn’t match its trials.'],
    ['sessions.0.perStream.0.hits', 5, 'Session 1 has a score that doesn’t match its trials.'],
    ['sessions.0.perStream', [], 'Session 1 has a score that doesn’t match its trials.'],
    ['sessions.0.levelChange', 1, 'Session 1 has a level change that doesn’t match its score.'],
  ])('names the cause when %s is %j', async (fieldPath, value, expectedMessage) => {
    const message = await getRejectionMessage(readContent(setFixtureField(fieldPath, value)));
    expect(message).toContain(expectedMessage);
  });

  it.each([
    ['a missing channel', 0, 'stimuli.audio', undefined],
    ['a column longer than the trial count', 0, 'stimuli.audio.22', 1],
    ['a cell outside the grid', 0, 'stimuli.position.21', 9],
    ['the fixation cell', 0, 'stimuli.position.21', 4],
    ['a target that the stimuli do not give', 0, 'targets.position.0', 6],
    ['a response in an unscored trial', 0, 'responseMs.position.1', 500],
    ['a negative response time', 0, 'responseMs.position.4', -1],
    ['a response later than two intervals', 0, 'responseMs.position.4', 6001],
    ['no answers in an arithmetic mode', ARITHMETIC_INDEX, 'answers', undefined],
    ['a fractional answer', ARITHMETIC_INDEX, 'answers.2', 1.5],
    ['an answer without a response time', ARITHMETIC_INDEX, 'answers.11', 3],
    ['a division with a remainder', ARITHMETIC_INDEX, 'stimuli.operator.2', 3],
    ['a division by zero', ARITHMETIC_INDEX, 'stimuli.operator.3', 3],
    ['two objects in one cell', MULTI_OBJECT_INDEX, 'stimuli.position2.21', 11],
  ])('rejects a trial log with %s', async (_description, sessionIndex, fieldPath, value) => {
    const content = setFixtureField(`sessions.${sessionIndex}.trialLog.${fieldPath}`, value);
    expect(await getRejectionMessage(readContent(content))).toContain(
      `Session ${sessionIndex + 1} has a trial log that doesn’t fit`,
    );
  });
});

it.each([
  ['a valid file', { content: FIXTURE_TEXT }],
  ['an oversized file', { content: '', byteCount: 101_000_000 }],
])('deletes the cached copy of %s', async (_description, fileChoice) => {
  const fileTransfer = createFakeFileTransfer();
  fileTransfer.setFileChoice(fileChoice);
  await readBackup(await fileTransfer.pickFile()).catch(() => undefined);
  expect(fileTransfer.cachedFileNames.size).toBe(0);
});

it('lets timers run while it validates a long history', async () => {
  const content = editFixture((file) => {
    file.sessions = Array(BATCH_SIZE + 1).fill(file.sessions[0]);
  });
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await readContent(content);
  expect(onTimeout).toHaveBeenCalled();
});
