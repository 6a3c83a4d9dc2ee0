import { editEntry, parseEntry, type KeypadKey } from './arithmeticEntry';
import { getElement } from './arrays';
import { LIMITS } from './limits';
import type { ModeSettings } from './modeSettings';
import type { MatchStream } from './streams';
import { setResponse, type Trial, type TrialSequence } from './trials';

const COUNTDOWN_START = 3;
export const COUNTDOWN_STEP_MS = 1000;
export const MAX_PAUSE_MS = 5 * 60_000;

export interface SessionPlan extends TrialSequence {
  settings: ModeSettings;
}

export type PauseReason = 'user' | 'background' | 'stall' | 'soundFailure';

/** Where the current trial continues after a countdown. */
interface ResumePoint {
  elapsedMs: number;
  isStimulusDue: boolean;
}

interface RunningPhase {
  name: 'running';
  /** The scheduled onset of the current trial, shifted by any pause. */
  onsetMs: number;
  /** Null once the stimulus is hidden. */
  hideDeadlineMs: number | null;
}

type Phase =
  | { name: 'loading'; resumePoint: ResumePoint }
  | { name: 'countdown'; resumePoint: ResumePoint; count: number; deadlineMs: number }
  | RunningPhase
  | { name: 'paused'; resumePoint: ResumePoint; reason: PauseReason; startWallMs: number }
  | { name: 'finished' | 'discarded' | 'quit' };

export interface SessionState extends SessionPlan {
  phase: Phase;
  trialIndex: number;
  /** The arithmetic entry of the current trial. */
  entry: string;
  /** Increases each time a stimulus appears, which is when its clips play. */
  presentationCount: number;
}

export interface Timestamp {
  /** For deadlines and reaction times. */
  monotonicMs: number;
  /** For the length of a pause, since the monotonic clock stops during device sleep. */
  wallMs: number;
}

export type SessionAction =
  | { type: 'clipsLoaded' | 'tick' | 'resume' | 'quit' }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'match'; stream: MatchStream }
  | { type: 'keypad'; key: KeypadKey };

export type SessionEvent = SessionAction & Timestamp;

export function createSessionState(plan: SessionPlan): SessionState {
  const phase: Phase = { name: 'loading', resumePoint: { elapsedMs: 0, isStimulusDue: true } };
  return { ...plan, phase, trialIndex: 0, entry: '', presentationCount: 0 };
}

/** Neither paused nor ended. */
export function isPlaying({ phase }: SessionState): boolean {
  return phase.name === 'loading' || phase.name === 'countdown' || phase.name === 'running';
}

export function hasEnded(state: SessionState): boolean {
  return !isPlaying(state) && state.phase.name !== 'paused';
}

export function isStimulusVisible({ phase }: SessionState): boolean {
  return phase.name === 'running' && phase.hideDeadlineMs !== null;
}

/** The first `n` trials have no reference, so they take no response. */
export function canRespond(state: SessionState): boolean {
  return state.phase.name === 'running' && state.trialIndex >= state.n;
}

export function getCurrentTrial(state: SessionState): Trial {
  return getElement(state.trials, state.trialIndex);
}

/** Time until the next `tick` is due: negative when overdue, null when none is needed. */
export function getTickDelayMs({ phase, settings }: SessionState, time: Timestamp): number | null {
  switch (phase.name) {
    case 'countdown':
      return phase.deadlineMs - time.monotonicMs;
    case 'running':
      return (phase.hideDeadlineMs ?? phase.onsetMs + settings.intervalMs) - time.monotonicMs;
    case 'paused':
      return phase.startWallMs + MAX_PAUSE_MS + 1 - time.wallMs;
    default:
      return null;
  }
}

/** Clamped, because an event can arrive after the deadline and before its late `tick`. */
function getElapsedMs(state: SessionState, phase: RunningPhase, time: Timestamp): number {
  return Math.min(Math.round(time.monotonicMs - phase.onsetMs), state.settings.intervalMs - 1);
}

/** A late or repeated stimulus gets its whole display time, but never moves the next onset. */
function presentStimulus(state: SessionState, onsetMs: number, time: Timestamp): SessionState {
  const { displayMs, intervalMs } = state.settings;
  const hideDeadlineMs = Math.min(time.monotonicMs + displayMs, onsetMs + intervalMs);
  return {
    ...state,
    phase: { name: 'running', onsetMs, hideDeadlineMs },
    presentationCount: state.presentationCount + 1,
  };
}

function getResumePoint(
  state: SessionState,
  reason: PauseReason,
  time: Timestamp,
): ResumePoint | null {
  const { phase } = state;
  if (phase.name === 'loading' || phase.name === 'countdown') return phase.resumePoint;
  if (phase.name !== 'running') return null;
  const isStimulusDue = isStimulusVisible(state);
  if (reason !== 'stall') return { elapsedMs: getElapsedMs(state, phase, time), isStimulusDue };
  // The start of a stall is unknown, so the trial continues from its last deadline.
  return { elapsedMs: isStimulusDue ? 0 : state.settings.displayMs, isStimulusDue };
}

function pauseSession(state: SessionState, reason: PauseReason, time: Timestamp): SessionState {
  const resumePoint = getResumePoint(state, reason, time);
  if (!resumePoint) return state;
  return { ...state, phase: { name: 'paused', resumePoint, reason, startWallMs: time.wallMs } };
}

function advanceCountdown(
  state: SessionState,
  resumePoint: ResumePoint,
  count: number,
  time: Timestamp,
): SessionState {
  if (count > 0) {
    const deadlineMs = time.monotonicMs + COUNTDOWN_STEP_MS;
    return { ...state, phase: { name: 'countdown', resumePoint, count, deadlineMs } };
  }
  const onsetMs = time.monotonicMs - resumePoint.elapsedMs;
  if (resumePoint.isStimulusDue) return presentStimulus(state, onsetMs, time);
  return { ...state, phase: { name: 'running', onsetMs, hideDeadlineMs: null } };
}

function advanceTrial(state: SessionState, phase: RunningPhase, time: Timestamp): SessionState {
  if (isStimulusVisible(state)) return { ...state, phase: { ...phase, hideDeadlineMs: null } };
  const trialIndex = state.trialIndex + 1;
  if (trialIndex === state.trials.length) return { ...state, phase: { name: 'finished' } };
  const onsetMs = phase.onsetMs + state.settings.intervalMs;
  return presentStimulus({ ...state, trialIndex, entry: '' }, onsetMs, time);
}

function applyTick(state: SessionState, time: Timestamp): SessionState {
  const { phase } = state;
  const delayMs = getTickDelayMs(state, time);
  if (delayMs === null || delayMs > 0) return state;
  if (phase.name === 'countdown') {
    return advanceCountdown(state, phase.resumePoint, phase.count - 1, time);
  }
  if (phase.name !== 'running') return { ...state, phase: { name: 'discarded' } };
  // Any later, and the next stimulus would be too short to see: in effect a skipped trial.
  const isStalled = -delayMs > state.settings.intervalMs - LIMITS.displayMs.min;
  return isStalled ? pauseSession(state, 'stall', time) : advanceTrial(state, phase, time);
}

function resumeSession(state: SessionState, time: Timestamp): SessionState {
  if (state.phase.name !== 'paused') return state;
  const { resumePoint } = state.phase;
  // Timers do not run in the background, so the pause can have expired without a `tick`.
  const checkedState = applyTick(state, time);
  if (hasEnded(checkedState)) return checkedState;
  return { ...state, phase: { name: 'loading', resumePoint } };
}

function replaceCurrentTrial(state: SessionState, trial: Trial): SessionState {
  const trials = state.trials.map((other) => (other.index === trial.index ? trial : other));
  return { ...state, trials };
}

function recordMatch(state: SessionState, stream: MatchStream, elapsedMs: number): SessionState {
  const trial = getCurrentTrial(state);
  if (!state.mode.streams.includes(stream) || trial.responses.includes(stream)) return state;
  return replaceCurrentTrial(state, setResponse(trial, stream, elapsedMs));
}

function recordKey(state: SessionState, key: KeypadKey, elapsedMs: number): SessionState {
  const entry = editEntry(state.entry, key);
  if (!state.mode.streams.includes('arithmetic') || entry === state.entry) return state;
  const answer = parseEntry(entry);
  const trial = setResponse(
    getCurrentTrial(state),
    'arithmetic',
    answer === null ? null : elapsedMs,
  );
  return replaceCurrentTrial({ ...state, entry }, { ...trial, answer });
}

/** Returns `state` itself for an event that does not apply. */
export function reduceSession(state: SessionState, event: SessionEvent): SessionState {
  const { phase } = state;
  switch (event.type) {
    case 'clipsLoaded':
      if (phase.name !== 'loading') return state;
      return advanceCountdown(state, phase.resumePoint, COUNTDOWN_START, event);
    case 'tick':
      return applyTick(state, event);
    case 'pause':
      return pauseSession(state, event.reason, event);
    case 'resume':
      return resumeSession(state, event);
    case 'quit':
      return hasEnded(state) ? state : { ...state, phase: { name: 'quit' } };
    case 'match':
    case 'keypad': {
      if (phase.name !== 'running' || !canRespond(state)) return state;
      const elapsedMs = getElapsedMs(state, phase, event);
      return event.type === 'match'
        ? recordMatch(state, event.stream, elapsedMs)
        : recordKey(state, event.key, elapsedMs);
    }
  }
}
