import type { PauseReason } from '@/domain/sessionMachine';

const PAUSE_LIMIT = 'You have 5\u00A0minutes to resume.';

export const sessionStrings = {
  pause: 'Pause',
  resume: 'Resume',
  quit: 'Quit',
  begin: 'Begin',
  getReady: 'Get ready',
  progressLabel: 'Trials done',
  trialPosition: (trialNumber: number, trialCount: number) => `${trialNumber} of ${trialCount}`,
  blockPosition: (stepNumber: number, n: number) => `Step ${stepNumber} of ${n}`,
  compareWith: (distance: number) => `compare ${distance} back`,
  firstBlock: 'just remember',
  spaceHint: 'Space pauses and resumes',

  tileName: (objectNumber?: number) => (objectNumber ? `Tile ${objectNumber}` : 'Tile'),
  cell: (row: number, column: number) => `row ${row}, column ${column}`,
  listen: 'Listen',

  now: 'Now',
  stepsBack: (distance: number) => `${distance} back`,
  remember: 'Remember this number',
  operatorLabel: (operator: string) => `Operator: ${operator}`,
  answerLabel: (entry: string) => `Your answer: ${entry || 'none'}`,
  keypad: { minus: 'Minus', delete: 'Delete' },
  lastAnswer: { hit: 'Last answer right', miss: 'Last answer missed' },

  feedback: { pressed: 'Pressed', hit: 'Hit', falseAlarm: 'False alarm' },

  paused: {
    user: { title: 'Paused', message: PAUSE_LIMIT },
    background: { title: 'Paused while you were away', message: PAUSE_LIMIT },
    stall: {
      title: 'Paused to keep time',
      message: `Your device was busy for a moment. No trial was skipped. ${PAUSE_LIMIT}`,
    },
    soundFailure: {
      title: 'The sound didn’t play',
      message: 'Check your speaker or headphones, then resume. Your answers so far are kept.',
    },
  } satisfies Record<PauseReason, { title: string; message: string }>,

  quitDialog: {
    title: 'Quit this session?',
    message: 'It won’t be saved, and your level stays the same.',
    confirmLabel: 'Quit',
    cancelLabel: 'Stay',
  },

  mutedTitle: 'Sound is turned off',
  mutedMessage: 'You’ll need to hear the sounds, and Backspan’s volume is at 0.',
  turnUp: 'Turn it up',
  stayMuted: 'Continue without sound',
} as const;
