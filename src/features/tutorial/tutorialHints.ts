import { getOutcome, type Outcome } from '@/domain/scoring';
import type { SessionState } from '@/domain/sessionMachine';
import { tutorialStrings } from '@/i18n/tutorialStrings';

export interface Hint {
  kind: keyof typeof tutorialStrings.hints;
  text: string;
}

/** Names the streams that have `outcome` at `trialIndex`. Null when none has. */
function getSubject(state: SessionState, trialIndex: number, outcome: Outcome): string | null {
  const { subjects } = tutorialStrings;
  const streams = state.mode.streams.filter(
    (stream) => getOutcome(state, trialIndex, stream) === outcome,
  );
  if (streams.length === 0) return null;
  if (streams.length > 1) return subjects.both;
  return streams[0] === 'position' ? subjects.position : subjects.audio;
}

/** Comments on the current trial's responses, else on a miss in the previous trial. */
export function getHint(state: SessionState): Hint {
  const { hints } = tutorialStrings;
  const { n, trialIndex } = state;
  if (trialIndex < n) return { kind: 'unscored', text: hints.unscored };
  const reference = tutorialStrings.reference(n);
  for (const kind of ['falseAlarm', 'hit'] as const) {
    const subject = getSubject(state, trialIndex, kind);
    if (subject) return { kind, text: hints[kind](subject, reference) };
  }
  const missedSubject = getSubject(state, trialIndex - 1, 'miss');
  if (missedSubject) return { kind: 'miss', text: hints.miss(missedSubject) };
  return { kind: 'prompt', text: hints.prompt(reference) };
}
