import { getStreamPercent } from '@/domain/scoring';
import { getTrialSequence, type SessionRecord } from '@/domain/session';
import { getMedianReactionMs, getSensitivity } from '@/domain/statistics';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';
import { formatSigned } from '@/i18n/stimulusDescription';
import { getStreamName } from '@/i18n/streamStrings';

export type Metric = keyof typeof sessionDetailStrings.metrics;

export interface StreamMetrics {
  streamName: string;
  /** Formatted. Null where the stream has no such value. */
  values: Record<Metric, string | null>;
}

export function buildStreamMetrics(record: SessionRecord): StreamMetrics[] {
  const sequence = getTrialSequence(record);
  return record.session.perStream.map((score) => {
    const reactionMs = getMedianReactionMs(sequence, score.stream);
    const sensitivity = getSensitivity(score);
    const hasNonTargets = score.stream !== 'arithmetic';
    return {
      streamName: getStreamName(score.stream, sequence.mode),
      values: {
        score: `${getStreamPercent(score)}%`,
        hits: String(score.hits),
        misses: String(score.misses),
        falseAlarms: hasNonTargets ? String(score.falseAlarms) : null,
        correctRejections: hasNonTargets ? String(score.correctRejections) : null,
        reactionTime: reactionMs === null ? null : sessionDetailStrings.milliseconds(reactionMs),
        sensitivity: sensitivity === null ? null : formatSigned(sensitivity, 1),
      },
    };
  });
}
