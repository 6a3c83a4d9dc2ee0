import type { Random } from '@/domain/random';
import type { Stream } from '@/domain/streams';
import { getExpectedAnswer, setResponse, type Trial, type TrialSequence } from '@/domain/trials';

/** A non-target draws a false alarm at this fraction of the rate at which a target is missed. */
const FALSE_ALARM_RATIO = 0.25;

/** Plays `sequence`, missing each target with probability `errorRate`. 0 is a perfect player. */
export function simulateResponses(
  sequence: TrialSequence,
  errorRate: number,
  random: Random,
): Trial[] {
  function respond(trial: Trial, stream: Stream): Trial {
    const responseMs = Math.round(380 + 1000 * random() * random());
    if (stream === 'arithmetic') {
      const offset = random() < errorRate ? 1 : 0;
      const answer = (getExpectedAnswer(sequence, trial.index) ?? 0) + offset;
      return { ...setResponse(trial, stream, responseMs), answer };
    }
    const isTarget = trial.targets.includes(stream);
    const responseRate = isTarget ? 1 - errorRate : errorRate * FALSE_ALARM_RATIO;
    return random() < responseRate ? setResponse(trial, stream, responseMs) : trial;
  }
  return sequence.trials.map((trial) =>
    trial.index < sequence.n ? trial : sequence.mode.streams.reduce(respond, trial),
  );
}
