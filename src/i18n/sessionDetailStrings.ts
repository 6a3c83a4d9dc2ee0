import type { Outcome } from '@/domain/scoring';

export const sessionDetailStrings = {
  notFoundTitle: 'Session not found',
  notFoundMessage: 'It may have been deleted.',
  goBack: 'Go back',
  imported: 'Imported',
  overallScore: (percent: number) => `Score ${percent}%`,
  metrics: {
    score: 'Score',
    hits: 'Hits',
    misses: 'Misses',
    falseAlarms: 'False alarms',
    correctRejections: 'Correct passes',
    reactionTime: 'Reaction time',
    sensitivity: 'Sensitivity (d′)',
  },
  noValue: '–',
  noValueLabel: 'none',
  milliseconds: (durationMs: number) => `${Math.round(durationMs)} ms`,
  settings: {
    length: 'Trials',
    interval: 'Time per trial',
    display: 'Display time',
    matchRate: 'Match rate',
    grid: 'Grid',
    soundSet: 'Sound set',
  },
  length: (trialsBase: number, trialsPerN: number) =>
    trialsPerN === 0 ? String(trialsBase) : `${trialsBase} + ${trialsPerN}/level`,
  termsTitle: 'What the numbers mean',
  terms: [
    {
      name: 'Score',
      meaning:
        'Hits out of hits, misses and false alarms. Your lowest stream is the session’s score.',
    },
    { name: 'False alarm', meaning: 'A press when there was no match.' },
    { name: 'Correct pass', meaning: 'No press when there was no match.' },
    { name: 'One step off', meaning: 'Right for the trial next to the one that counts.' },
    { name: 'Reaction time', meaning: 'The middle value of your hits (the median).' },
    {
      name: 'Sensitivity (d′)',
      meaning: 'How well you told matches from the rest. 0 is guessing, and 3 is close to perfect.',
    },
  ],
  logFilter: 'Trials to show',
  allTrials: 'All trials',
  mistakes: (mistakeCount: number) => `Mistakes (${mistakeCount})`,
  noMistakesTitle: 'No mistakes',
  noMistakesMessage: 'You got every trial right.',
  trialNumberHeader: '#',
  trial: (trialIndex: number) => `Trial ${trialIndex + 1}`,
  unscored: 'not scored',
  outcomeBadges: { hit: 'Hit', miss: 'Miss', falseAlarm: 'False' },
  outcomeLabels: {
    hit: 'hit',
    miss: 'miss',
    falseAlarm: 'false alarm',
    correctRejection: 'correct pass',
  } satisfies Record<Outcome, string>,
} as const;
