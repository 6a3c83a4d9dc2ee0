import { formatCount } from './format';

export const tutorialStrings = {
  skip: 'Skip',
  welcomeTitle: 'Remember what came two steps back',
  welcomeMessage:
    'Watch a square, listen to a letter, and tap when one repeats. Backspan gets harder as you get better.',
  showMe: 'Show me how',
  exampleCaptions: ['2 back', '1 back', 'Now'],
  exampleVerdict: 'Same square as 2 back',
  exampleLabel: 'Three grids in a row. The square lit now is the one that was lit two steps back.',

  stepPosition: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  steps: {
    position: {
      title: 'Watch the square',
      instruction: 'Tap Position when it lands where it just was.',
      introTitle: 'First, position',
      intro:
        'A square lights up every few seconds. If it’s in the same place as the last one, tap Position. If not, just wait.',
    },
    audio: {
      title: 'Listen to the letter',
      instruction: 'Tap Sound when you hear it twice in a row.',
      introTitle: 'Next, sound',
      intro:
        'You’ll hear one letter at a time, so check your volume. If it’s the same as the last one, tap Sound.',
    },
    both: {
      title: 'Both, two steps back',
      instruction: 'Compare with the one before last.',
      introTitle: 'Now the real thing',
      intro:
        'Compare each square and letter with those from two steps back. Each stream has its own button: tap one, or both at once.',
    },
  },
  tryIt: 'Try it',
  tryAgain: 'Try again',
  nextStep: 'Next step',
  startTraining: 'Start training',
  done: 'Done',
  perfectTitle: 'You’ve got it',
  imperfectTitle: 'It takes a few tries',
  summary: (hitCount: number, targetCount: number, falseAlarmCount: number) =>
    `You caught ${hitCount} of ${targetCount} matches` +
    (falseAlarmCount > 0 ? `, with ${formatCount(falseAlarmCount, 'extra tap')}.` : '.'),

  subjects: { position: 'square', audio: 'letter', both: 'square and letter' },
  reference: (n: number) => (n === 1 ? 'last time' : `${n} back`),
  hints: {
    unscored: 'Nothing to compare yet. Just remember it.',
    prompt: (reference: string) => `Same as ${reference}? If not, just wait.`,
    hit: (subject: string, reference: string) => `Yes, the same ${subject} as ${reference}.`,
    miss: (subject: string) => `Missed one: the last ${subject} matched.`,
    falseAlarm: (subject: string, reference: string) =>
      `No, a different ${subject} from ${reference}.`,
  },
} as const;
