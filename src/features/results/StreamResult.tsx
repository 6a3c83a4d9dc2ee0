import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ScoreBar } from '@/components/ScoreBar';
import { STREAM_ICONS } from '@/components/stimuli/streamIcons';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import type { Mode } from '@/domain/modes';
import { getStreamPercent, type StreamScore } from '@/domain/scoring';
import { resultsStrings } from '@/i18n/resultsStrings';
import { getStreamName } from '@/i18n/streamStrings';

function listCounts(score: StreamScore): { count: number; noun: string }[] {
  // Every arithmetic trial is a target, so that stream has no false alarms.
  const countNames =
    score.stream === 'arithmetic'
      ? (['hits', 'misses'] as const)
      : (['hits', 'misses', 'falseAlarms'] as const);
  return countNames.map((countName) => {
    const [singular, plural] = resultsStrings[countName];
    return { count: score[countName], noun: score[countName] === 1 ? singular : plural };
  });
}

export function StreamResult({ score, mode }: { score: StreamScore; mode: Mode }): ReactElement {
  const name = getStreamName(score.stream, mode);
  const percent = `${getStreamPercent(score)}%`;
  const counts = listCounts(score);
  const label = [name, percent, ...counts.map(({ count, noun }) => `${count} ${noun}`)].join(', ');
  return (
    <View accessible role="group" aria-label={label} style={styles.stream}>
      <View style={styles.heading}>
        <Icon name={STREAM_ICONS[score.stream]} size={18} color="primary" />
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Text variant="label" weight="semibold" isTabular>
          {percent}
        </Text>
      </View>
      <ScoreBar score={score.score} />
      <View style={styles.counts}>
        {counts.map(({ count, noun }) => (
          <Text key={noun} variant="caption" color="textSecondary">
            <Text variant="caption" weight="semibold">
              {count}
            </Text>
            {` ${noun}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stream: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
