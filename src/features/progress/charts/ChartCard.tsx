import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';
import { progressStrings } from '@/i18n/progressStrings';

import { TitledCard } from '../TitledCard';
import type { ChartModel } from './chartModel';
import { LineChart } from './LineChart';
import { getLineStyles, type ChartColor, type LineKind } from './lineStyles';

/** Hundreds of overlapping strokes look stronger than one. */
const DENSE_SWATCH = { strokeWidth: 4 };

interface LegendEntry {
  kind: LineKind;
  label: string;
  value?: string;
}

interface ChartCardProps {
  title: string;
  chart: ChartModel;
  color: ChartColor;
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** The selected day in words. */
  caption: string;
  /** The selected day's value on the main line. */
  mainEntry: Required<Omit<LegendEntry, 'kind'>>;
  otherEntry: Required<LegendEntry>;
}

/** A chart whose legend also reads out the selected day. */
export function ChartCard({
  title,
  caption,
  mainEntry,
  otherEntry,
  ...chartProps
}: ChartCardProps): ReactElement {
  const { chart, color } = chartProps;
  const lineStyles = getLineStyles(useTheme().colors, color);
  const entries: LegendEntry[] = [
    { kind: chart.isDense ? 'dense' : 'main', ...mainEntry },
    otherEntry,
  ];
  const readout = [caption, ...entries.map(({ label, value }) => `${label} ${value}`)].join(', ');
  if (chart.isDense) entries.push({ kind: 'main', label: progressStrings.trend });

  return (
    <TitledCard title={title} caption={caption}>
      <View aria-hidden style={styles.legend}>
        {entries.map(({ kind, label, value }) => (
          <View key={kind} style={styles.entry}>
            <Svg width={14} height={4}>
              <Path d="M1.5,2H12.5" {...lineStyles[kind]} {...(kind === 'dense' && DENSE_SWATCH)} />
            </Svg>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {value !== undefined && (
              <Text variant="smallLabel" weight="semibold" isTabular>
                {value}
              </Text>
            )}
          </View>
        ))}
      </View>
      <LineChart {...chartProps} readout={readout} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, marginTop: -SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
