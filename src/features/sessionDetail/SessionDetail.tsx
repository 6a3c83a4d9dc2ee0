import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/components/theme/metrics';
import { useScaledCardWidth } from '@/components/useCardContentWidth';
import { useListContentStyle } from '@/components/useListContentStyle';
import { findMistakes } from '@/domain/mistakes';
import { getTrialSequence, type SessionRecord } from '@/domain/session';
import type { Trial } from '@/domain/trials';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';
import { getStreamName } from '@/i18n/streamStrings';

import { getLogLayout } from './detailLayout';
import { SummaryCard } from './SummaryCard';
import { buildLogCells } from './trialLog';
import { TrialHeaderRow, TrialRow } from './TrialRow';

/** The summary and the trial log. A row's cells are built only when it scrolls into view. */
export function SessionDetail({ record }: { record: SessionRecord }): ReactElement {
  const { settings } = record.session;
  const sequence = useMemo(() => getTrialSequence(record), [record]);
  const mistakes = useMemo(() => findMistakes(sequence), [sequence]);
  const { mode } = sequence;
  const layout = getLogLayout(useScaledCardWidth(), mode.streams, settings.soundSetId);
  const contentStyle = useListContentStyle();
  const [isMistakesOnly, setIsMistakesOnly] = useState(false);
  const mistakeTrialIndexes = new Set(mistakes.map(({ trialIndex }) => trialIndex));
  const trials = isMistakesOnly
    ? sequence.trials.filter(({ index }) => mistakeTrialIndexes.has(index))
    : sequence.trials;

  function renderTrial({ item: trial, index }: { item: Trial; index: number }): ReactElement {
    const cells = buildLogCells(sequence, settings, trial);
    // A table keeps every cell, so that its columns stay aligned.
    const isFiltered = isMistakesOnly && !layout.isTable;
    return (
      <CardSegment isFirst={index === 0 && !layout.isTable} isLast={index === trials.length - 1}>
        <TrialRow
          trialIndex={trial.index}
          cells={isFiltered ? cells.filter(({ explanation }) => explanation !== null) : cells}
          settings={settings}
          layout={layout}
        />
      </CardSegment>
    );
  }

  const header = (
    <>
      <View style={styles.summary}>
        <SummaryCard record={record} />
        <SegmentedControl
          label={sessionDetailStrings.logFilter}
          options={[
            { value: false, label: sessionDetailStrings.allTrials },
            { value: true, label: sessionDetailStrings.mistakes(mistakes.length) },
          ]}
          value={isMistakesOnly}
          onChange={setIsMistakesOnly}
        />
      </View>
      {layout.isTable && trials.length > 0 && (
        <CardSegment isFirst isLast={false}>
          <TrialHeaderRow
            streamNames={mode.streams.map((stream) => getStreamName(stream, mode))}
            layout={layout}
          />
        </CardSegment>
      )}
    </>
  );

  return (
    <FlashList
      data={trials}
      renderItem={renderTrial}
      keyExtractor={(trial) => String(trial.index)}
      contentContainerStyle={contentStyle}
      // Following a trial to its new row would scroll the filter out from under the finger.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          title={sessionDetailStrings.noMistakesTitle}
          message={sessionDetailStrings.noMistakesMessage}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
