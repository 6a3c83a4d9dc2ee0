import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import type { Mode } from '@/domain/modes';
import { OBJECT_CHANNELS, type Stream } from '@/domain/streams';
import type { ComparisonRule } from '@/domain/trials';
import { explanationStrings, type ExplainedStream } from '@/i18n/explanationStrings';
import { getStreamName } from '@/i18n/streamStrings';

import { ExplanationCard } from './ExplanationCard';
import { StreamExample } from './StreamExample';

function isExplainedStream(stream: Stream): stream is ExplainedStream {
  return stream in explanationStrings.streamRules;
}

/** "Sound", or "Position 1–3" for the buttons of several objects. */
function getButtonNames(stream: ExplainedStream, mode: Mode): string {
  const name = getStreamName(stream, mode);
  const isPerObject = mode.objects > 1 && stream in OBJECT_CHANNELS[0];
  return isPerObject ? explanationStrings.streamRange(name, mode.objects) : name;
}

function getInstruction({ streams }: Mode): { title: string; message: string } {
  const hasOneStream = streams.length === 1;
  if (streams.includes('arithmetic')) {
    return {
      title: hasOneStream ? explanationStrings.arithmeticTitle : explanationStrings.mixedTitle,
      message: explanationStrings.arithmeticNote,
    };
  }
  return {
    title: explanationStrings.matchTitle,
    message: hasOneStream ? explanationStrings.singleMatchNote : explanationStrings.matchNote,
  };
}

/** What counts as a match for each button. */
export function StreamsCard({
  mode,
  n,
  soundSetId,
}: ComparisonRule & { soundSetId: string }): ReactElement {
  const styles = useStyles();
  return (
    <ExplanationCard {...getInstruction(mode)}>
      {mode.streams.filter(isExplainedStream).map((stream) => (
        <View key={stream} accessible style={styles.row}>
          <View style={styles.texts}>
            <Text variant="label">{getButtonNames(stream, mode)}</Text>
            <Text variant="caption" color="textSecondary">
              {explanationStrings.streamRules[stream]}
            </Text>
          </View>
          <StreamExample mode={mode} n={n} stream={stream} soundSetId={soundSetId} />
        </View>
      ))}
    </ExplanationCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
