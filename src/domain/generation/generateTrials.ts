import { createRange, getElement } from '../arrays';
import { getChannelValues, isPositionChannel } from '../channelValues';
import type { Mode } from '../modes';
import { getTrialCount, type ModeSettings } from '../modeSettings';
import type { Random } from '../random';
import { getChannels, getCurrentChannel, type Channel, type Stream } from '../streams';
import {
  buildTrials,
  getReferenceIndex,
  isMatch,
  type ComparisonRule,
  type Stimuli,
  type Trial,
} from '../trials';
import {
  drawArithmeticValues,
  drawCrossModalValues,
  drawDistinctValues,
  type DrawOptions,
} from './drawStimuli';

/** Streams whose values constrain each other. Different groups are independent. */
interface StreamGroup {
  streams: readonly Stream[];
  drawStimuli: (reference: Stimuli | null, options: DrawOptions) => Stimuli;
}

function getGroupKey(mode: Mode, stream: Stream): string {
  if (stream === 'arithmetic') return stream;
  const channel = getCurrentChannel(stream);
  if (isPositionChannel(channel)) return 'position';
  return channel === 'audio' && mode.streams.includes('symbol') ? 'symbol' : channel;
}

function getStreamGroups(mode: Mode): StreamGroup[] {
  const groupKeys = new Set(mode.streams.map((stream) => getGroupKey(mode, stream)));
  return [...groupKeys].map((groupKey): StreamGroup => {
    const streams = mode.streams.filter((stream) => getGroupKey(mode, stream) === groupKey);
    if (groupKey === 'arithmetic') return { streams, drawStimuli: drawArithmeticValues };
    if (groupKey === 'symbol') return { streams, drawStimuli: drawCrossModalValues };
    const channels = getChannels(streams);
    return {
      streams,
      drawStimuli: (reference, options) => drawDistinctValues(channels, reference, options),
    };
  });
}

/**
 * Redraws the group until each of its streams has a target. Redrawing one group, not the whole
 * session, gives the same distribution and keeps ten-stream modes fast.
 */
function drawGroupSequence(
  group: StreamGroup,
  rule: ComparisonRule,
  trialCount: number,
  options: DrawOptions,
): Stimuli[] {
  for (;;) {
    const sequence: Stimuli[] = [];
    let streamsWithoutTarget = group.streams;
    for (let trialIndex = 0; trialIndex < trialCount; trialIndex += 1) {
      const referenceIndex = getReferenceIndex(rule, trialIndex);
      const reference = referenceIndex === null ? null : getElement(sequence, referenceIndex);
      const stimuli = group.drawStimuli(reference, options);
      sequence.push(stimuli);
      streamsWithoutTarget = streamsWithoutTarget.filter(
        (stream) => !reference || !isMatch(stream, stimuli, reference),
      );
    }
    if (streamsWithoutTarget.length === 0) return sequence;
  }
}

export function generateTrials(
  mode: Mode,
  n: number,
  settings: ModeSettings,
  random: Random,
): Trial[] {
  const rule = { mode, n };
  const trialCount = getTrialCount(settings, n);
  const valuesByChannel: Partial<Record<Channel, number[]>> = {};
  const options: DrawOptions = {
    getValues: (channel) =>
      (valuesByChannel[channel] ??= getChannelValues(channel, settings.gridSize)),
    matchRate: settings.matchRate,
    random,
  };
  const sequences = getStreamGroups(mode).map((group) =>
    drawGroupSequence(group, rule, trialCount, options),
  );
  const stimuliByTrial = createRange(trialCount).map((trialIndex): Stimuli =>
    Object.assign({}, ...sequences.map((values) => values[trialIndex])),
  );
  return buildTrials(rule, stimuliByTrial);
}
