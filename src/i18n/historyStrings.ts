import { formatCount, joinDetails } from './format';

export const historyStrings = {
  title: 'History',
  profileFilter: 'Profile',
  modeFilter: 'Mode',
  allProfiles: 'All profiles',
  allModes: 'All modes',
  sessionCount: (sessionCount: number) => formatCount(sessionCount, 'session'),
  dayHeader: (day: string, sessionCount: number) =>
    joinDetails(day, formatCount(sessionCount, 'session')),
  noSessionsTitle: 'No sessions yet',
  noSessionsMessage: 'Each session you finish is kept here, trial by trial.',
  start: 'Start a session',
  noMatchesTitle: 'No sessions match',
  noMatchesMessage: 'Try another profile or mode.',
  clearFilters: 'Show all sessions',
  pageFailed: 'Couldn’t load older sessions',
  deleteSession: 'Delete session',
  deleteTitle: 'Delete this session?',
  deleteMessage: (session: string) =>
    `${session}\n\nIt will no longer count in your charts or streak. Your level stays the same. This can’t be undone.`,
  deleted: 'Session deleted',
} as const;
