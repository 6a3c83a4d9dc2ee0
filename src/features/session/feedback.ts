import { getOutcome } from '@/domain/scoring';
import {
  getCurrentTrial,
  isStimulusVisible,
  type SessionAction,
  type SessionState,
} from '@/domain/sessionMachine';
import type { MatchStream } from '@/domain/streams';
import type { HapticPattern } from '@/services/haptics/haptics';

/** `pressed` says only that a response registered. */
export type MatchFeedback = 'pressed' | 'hit' | 'falseAlarm' | 'miss';

/** A miss is known only at its deadline, so it shows with the next stimulus. */
export function getMatchFeedback(
  state: SessionState,
  stream: MatchStream,
  isFeedbackEnabled: boolean,
): MatchFeedback | null {
  const { responses, targets } = getCurrentTrial(state);
  if (responses.includes(stream)) {
    if (!isFeedbackEnabled) return 'pressed';
    return targets.includes(stream) ? 'hit' : 'falseAlarm';
  }
  const isMissShown = isFeedbackEnabled && isStimulusVisible(state);
  return isMissShown && getOutcome(state, state.trialIndex - 1, stream) === 'miss' ? 'miss' : null;
}

/** The pattern for an `action` that led to `state`. Null for an action that is no response. */
export function getHapticPattern(
  state: SessionState,
  action: SessionAction,
  isFeedbackEnabled: boolean,
): HapticPattern | null {
  if (action.type === 'keypad') return 'press';
  if (action.type !== 'match') return null;
  const feedback = getMatchFeedback(state, action.stream, isFeedbackEnabled);
  if (feedback === 'pressed') return 'press';
  return feedback === 'hit' ? 'success' : 'error';
}
