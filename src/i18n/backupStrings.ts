import { MAX_PROFILE_COUNT } from '@/domain/access';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupFormat';
import type { ImportPlan } from '@/domain/backup/importPlan';
import type { LocalDate } from '@/domain/localDate';

import { formatCount, formatInteger, formatLocalDate, joinDetails } from './format';
import { profileStrings } from './profileStrings';

/** The sheet's header does not scroll, so a long file name must not fill it. */
const MAX_FILE_NAME_LENGTH = 40;

function shortenFileName(fileName: string): string {
  const characters = [...fileName];
  if (characters.length <= MAX_FILE_NAME_LENGTH) return fileName;
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH - 1).join('')}…`;
}

export const backupStrings = {
  title: 'Export and import',
  exportSection: 'Export',
  splitSection: 'Export one profile at a time',
  importSection: 'Import',
  thisProfile: 'This profile',
  sessionCount: profileStrings.sessionCount,
  profileSummary: (name: string, sessionCount: number) =>
    joinDetails(name, profileStrings.sessionCount(sessionCount)),
  allData: 'All data',
  allDataSummary: (profileCount: number, sessionCount: number) =>
    joinDetails(formatCount(profileCount, 'profile'), profileStrings.sessionCount(sessionCount)),
  spreadsheet: 'Spreadsheet (CSV)',
  spreadsheetSummary: 'One row per trial and stream',
  chooseFile: 'Choose a file',
  chooseFileSummary: 'Preview it, then merge',
  note: 'Moving to a new device? Export all data here, then import the file there. The spreadsheet covers every profile, but can’t be imported.',

  stages: { export: 'Preparing your file', validate: 'Checking the file', merge: 'Merging' },
  percent: (percent: number) => `${percent}%`,

  previewTitles: {
    mergeable: 'Merge this file?',
    nothingNew: 'Nothing new',
    refused: 'Can’t merge this file',
  },
  fileSummary(fileName: string, exportDate: LocalDate, today: LocalDate) {
    const pattern = exportDate.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy';
    return joinDetails(
      shortenFileName(fileName),
      `exported ${formatLocalDate(exportDate, pattern)}`,
    );
  },
  newProfiles: (count: number) => (count === 1 ? 'New profile' : 'New profiles'),
  newSessions: (count: number) => (count === 1 ? 'New session' : 'New sessions'),
  alreadyHere: 'Already here',
  mergeSummary: ({ renames }: ImportPlan) =>
    [
      ...renames.map(({ from, to }) => `“${from}” will be added as “${to}”.`),
      'Nothing on this device is replaced.',
    ].join(' '),
  nothingNew: 'Everything in this file is already on this device.',
  profileLimitTitle: `The limit is ${MAX_PROFILE_COUNT} profiles`,
  profileLimitMessage: (localCount: number, newCount: number) =>
    `You have ${localCount} and this file adds ${formatInteger(newCount)}. Delete a profile you don’t need, or export and import them one at a time.`,
  merge: 'Merge',
  ok: 'OK',
  merged(profileCount: number, sessionCount: number) {
    const counts = [
      profileCount > 0 && formatCount(profileCount, 'profile'),
      formatCount(sessionCount, 'session'),
    ];
    return `Added ${counts.filter(Boolean).join(' and ')}.`;
  },

  dismiss: 'Dismiss',
  notRecognised: 'File not recognised.',
  readFailed: {
    title: 'Couldn’t open the file',
    message: 'Nothing was changed. Check that it has finished downloading, then try again.',
  },
  exportFailed: {
    title: 'Couldn’t export',
    message: 'Your data is safe. Check your free space and try again.',
  },
  allDataTooLarge: {
    title: 'Too much for one file',
    message: `A file can hold ${MAX_BACKUP_MEGABYTES} MB. Export one profile at a time instead.`,
  },
  profileTooLarge: {
    title: 'Too much for one file',
    message: `A file can hold ${MAX_BACKUP_MEGABYTES} MB, and this profile has more. You can still export the spreadsheet.`,
  },
} as const;
