import {
  LOW_SCORE_LIMIT,
  LOW_SCORE_PERCENT,
  RAISE_PERCENT,
  type AdaptationReason,
} from '@/domain/adaptation';
import { getMode } from '@/domain/modes';
import { getLimitingStream, getStreamPercent } from '@/domain/scoring';
import type { SessionResult } from '@/domain/session';

import { formatLevel } from './format';
import { getStreamName } from './streamStrings';

export const resultsStrings = {
  again: 'Again',
  reviewTrials: 'Review trials',
  scoreLabel: (percent: number, n: number) => `Score ${percent}% at ${formatLevel(n)}`,
  levelUp: 'Level up +1',
  levelSame: 'Same level',
  levelDown: 'Level down −1',
  hits: ['hit', 'hits'],
  misses: ['miss', 'misses'],
  falseAlarms: ['false alarm', 'false alarms'],
  saveFailedTitle: 'This session isn’t saved yet',
  saveFailedMessage: 'Check that your device has free space, then try again.',
  leaveTitle: 'Leave without saving?',
  leaveMessage: 'This session and its level change will be lost.',
  leave: 'Leave',
} as const;

/** The level of the next session, and the reason for it. */
export function describeAdaptation({ session, adaptation }: SessionResult): {
  title: string;
  reason: string;
} {
  const level = formatLevel(adaptation.currentN);
  const limitingStream = getLimitingStream(session.perStream);
  const streamName = getStreamName(limitingStream.stream, getMode(session.modeId));
  const limit = `${streamName} scored ${getStreamPercent(limitingStream)}%.`;
  const hasOneStream = session.perStream.length === 1;
  const success = `${hasOneStream ? 'You' : 'Every stream'} reached ${RAISE_PERCENT}%.`;
  const lowScores = `${LOW_SCORE_LIMIT} scores under ${LOW_SCORE_PERCENT}% in a row`;

  const reasons: Record<AdaptationReason, string> = {
    raised: success,
    atMaximum: `${success} This is the highest level.`,
    belowRaiseThreshold: `${limit} Reach ${RAISE_PERCENT}%${hasOneStream ? '' : ' in every stream'} to move up.`,
    lowScore: `${limit} That’s ${adaptation.failStreak} of ${LOW_SCORE_LIMIT} scores under ${LOW_SCORE_PERCENT}% before the level drops.`,
    lowered: `${limit} After ${lowScores}, the level drops by one.`,
    atMinimum: `${limit} That’s ${lowScores}, but this is the lowest level.`,
    adaptationOff: `${limit} Your level is fixed in Mode settings.`,
  };
  const titles = { [1]: `On to ${level}`, [0]: `Staying at ${level}`, [-1]: `Down to ${level}` };
  return { title: titles[adaptation.levelChange], reason: reasons[adaptation.reason] };
}
