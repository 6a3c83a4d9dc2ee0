import { formatCount, formatLevel, formatSeconds, joinDetails } from './format';

export const homeStrings = {
  profileButton: (name: string) => `Profiles. Active: ${name}`,
  settings: 'Settings',
  modes: 'Modes',
  progress: 'Progress',
  history: 'History',
  start: 'Start',
  modeSettings: 'Mode settings',
  pace: (trialCount: number, intervalMs: number) =>
    joinDetails(formatCount(trialCount, 'trial'), `${formatSeconds(intervalMs)}\u00A0each`),
  goalCaption: 'today',
  goalLabel: (sessionCount: number, goal: number) =>
    `${sessionCount} of ${formatCount(goal, 'session')} today`,
  streakCaption: 'day streak',
  streakLabel: (dayCount: number) => `${dayCount} day streak`,
  weekLabel: (dayCount: number) => `Trained on ${dayCount} of the last 7 days`,
  noSessions: (n: number) => `No sessions yet — start at ${formatLevel(n)}.`,
  noSessionsToday: 'Nothing yet today',
  sessionLength: (minutes: number) =>
    `A session takes about ${minutes <= 1 ? 'a minute' : `${minutes} minutes`}.`,
  keepStreak: (dayCount: number) => `One session keeps your ${dayCount}-day streak going.`,
  moreSessions: (sessionCount: number) => `${sessionCount} more in History`,
  discardedTitle: 'Session discarded',
  discardedMessage: 'It was paused for more than 5\u00A0minutes. Your level is unchanged.',
  dismiss: 'Dismiss',
} as const;
