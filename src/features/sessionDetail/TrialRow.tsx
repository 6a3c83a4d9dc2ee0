import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useTextScale } from '@/components/useCardContentWidth';
import type { ModeSettings } from '@/domain/modeSettings';
import type { Outcome } from '@/domain/scoring';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';

import { getColumnWidth, PREVIEW_SIZE, TRIAL_NUMBER_WIDTH, type LogLayout } from './detailLayout';
import { StimulusPreview } from './StimulusPreview';
import { getLogRowLabel, type LogCell } from './trialLog';

const { outcomeBadges, trialNumberHeader } = sessionDetailStrings;

const OUTCOME_BADGES: Partial<Record<Outcome, ComponentProps<typeof Badge>>> = {
  hit: { label: outcomeBadges.hit, tone: 'success', icon: 'checkmark' },
  miss: { label: outcomeBadges.miss, tone: 'warning', icon: 'ellipse-outline' },
  falseAlarm: { label: outcomeBadges.falseAlarm, tone: 'danger', icon: 'close' },
};

function getColumnStyle({ columnCount }: LogLayout): FlexStyle {
  return { width: getColumnWidth(columnCount), paddingRight: SPACING.xs };
}

function useNumberColumnStyle(): FlexStyle {
  return { width: TRIAL_NUMBER_WIDTH * useTextScale() };
}

interface TrialCellProps {
  cell: LogCell;
  settings: ModeSettings;
  layout: LogLayout;
}

function TrialCell({ cell, settings, layout }: TrialCellProps): ReactElement {
  const badge = cell.outcome && OUTCOME_BADGES[cell.outcome];
  return (
    <View style={[styles.cell, getColumnStyle(layout)]}>
      {!layout.isTable && (
        <Text variant="badge" weight="medium" color="textSecondary">
          {cell.streamName}
        </Text>
      )}
      <View style={layout.isStacked ? styles.stacked : styles.inline}>
        <StimulusPreview cell={cell} settings={settings} />
        {badge && <Badge {...badge} />}
      </View>
      {cell.reactionTime !== null && (
        <Text variant="badge" weight="regular" color="textSecondary">
          {cell.reactionTime}
        </Text>
      )}
    </View>
  );
}

function Explanation({ cell }: { cell: LogCell }): ReactElement {
  return (
    <Text variant="caption">
      <Text
        variant="caption"
        weight="medium"
        color={cell.outcome === 'miss' ? 'warning' : 'danger'}
      >
        {cell.streamName}:
      </Text>{' '}
      {cell.explanation}
    </Text>
  );
}

interface TrialRowProps {
  trialIndex: number;
  cells: readonly LogCell[];
  settings: ModeSettings;
  layout: LogLayout;
}

export function TrialRow({ trialIndex, cells, settings, layout }: TrialRowProps): ReactElement {
  const numberStyle = useNumberColumnStyle();
  return (
    <View accessible aria-label={getLogRowLabel(trialIndex, cells)} style={styles.row}>
      <View style={[layout.isTable && styles.centeredNumber, numberStyle]}>
        <Text variant="caption" color="textSecondary" isTabular>
          {trialIndex + 1}
        </Text>
      </View>
      <View style={styles.content}>
        <View style={styles.cells}>
          {cells.map((cell) => (
            <TrialCell key={cell.stream} cell={cell} settings={settings} layout={layout} />
          ))}
        </View>
        {cells.map(
          (cell) => cell.explanation !== null && <Explanation key={cell.stream} cell={cell} />,
        )}
      </View>
    </View>
  );
}

interface TrialHeaderRowProps {
  streamNames: readonly string[];
  layout: LogLayout;
}

/** Hidden from screen readers, because each row's label names its streams. */
export function TrialHeaderRow({ streamNames, layout }: TrialHeaderRowProps): ReactElement {
  const numberStyle = useNumberColumnStyle();
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="caption" color="textSecondary" style={numberStyle}>
        {trialNumberHeader}
      </Text>
      <View style={[styles.content, styles.cells]}>
        {streamNames.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            style={[getColumnStyle(layout), styles.streamName]}
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  centeredNumber: { minHeight: PREVIEW_SIZE, justifyContent: 'center' },
  content: { flex: 1, rowGap: 6 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { gap: 2 },
  streamName: { paddingRight: 10 },
  stacked: { alignItems: 'flex-start', gap: SPACING.xs },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
