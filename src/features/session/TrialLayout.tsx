import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/components/theme/metrics';
import { canRespond, type SessionState } from '@/domain/sessionMachine';
import type { MatchStream } from '@/domain/streams';
import { useServices } from '@/state/contexts';

import { getButtonColumns, getButtonRows, getRowHeight } from './controlLayout';
import { getMatchFeedback } from './feedback';
import { Keypad, KEYPAD_LAYOUTS } from './Keypad';
import { MatchButton } from './MatchButton';
import type { Dispatch } from './sessionRunner';
import { Stage } from './Stage';

/** A lower button has room only for a small icon and label. */
const MIN_LARGE_BUTTON_HEIGHT = 80;
const SIDE_KEYPAD_ROW_HEIGHT = 76;

export interface TrialLayoutProps {
  state: SessionState;
  dispatch: Dispatch;
  isFeedbackEnabled: boolean;
  /** Goes below the stage. */
  hint?: ReactNode;
}

interface MatchButtonsProps extends TrialLayoutProps {
  streams: readonly MatchStream[];
  isCompact: boolean;
}

function MatchButtons(props: MatchButtonsProps): ReactNode {
  const { state, streams, isFeedbackEnabled } = props;
  const hasKeyHint = useStore(useServices().keyboard.isInUseStore);
  return streams.map((stream) => (
    <MatchButton
      key={stream}
      mode={state.mode}
      stream={stream}
      feedback={getMatchFeedback(state, stream, isFeedbackEnabled)}
      isDisabled={!canRespond(state)}
      isCompact={props.isCompact}
      hasKeyHint={hasKeyHint}
      dispatch={props.dispatch}
    />
  ));
}

function PortraitLayout(props: TrialLayoutProps): ReactElement {
  const { state, dispatch, isFeedbackEnabled, hint } = props;
  const { height } = useWindowDimensions();
  const rows = getButtonRows(state.mode);
  const hasKeypad = state.mode.streams.includes('arithmetic');
  const keypadLayout = rows.length === 0 ? 'standard' : 'wide';
  const rowCount = rows.length + (hasKeypad ? KEYPAD_LAYOUTS[keypadLayout].length : 0);
  const rowHeight = getRowHeight(rowCount, height);
  return (
    <View style={styles.portrait}>
      <Stage state={state} isFeedbackEnabled={isFeedbackEnabled} />
      <View style={styles.controls}>
        {hint}
        {rows.map((streams) => (
          <View key={streams[0]} style={[styles.row, { height: rowHeight }]}>
            <MatchButtons
              {...props}
              streams={streams}
              isCompact={rowHeight < MIN_LARGE_BUTTON_HEIGHT}
            />
          </View>
        ))}
        {hasKeypad && (
          <Keypad
            layout={keypadLayout}
            rowHeight={rowHeight}
            isDisabled={!canRespond(state)}
            dispatch={dispatch}
          />
        )}
      </View>
    </View>
  );
}

function LandscapeLayout(props: TrialLayoutProps): ReactElement {
  const { state, dispatch, isFeedbackEnabled, hint } = props;
  const { height } = useWindowDimensions();
  const { left, right } = getButtonColumns(state.mode);
  // A column takes about two thirds of the window's height.
  const isCompact =
    (height * 2) / 3 / Math.max(left.length, right.length) < MIN_LARGE_BUTTON_HEIGHT;
  return (
    <View style={styles.landscape}>
      <View style={styles.column}>
        <MatchButtons {...props} streams={left} isCompact={isCompact} />
      </View>
      <View style={styles.portrait}>
        <Stage state={state} isFeedbackEnabled={isFeedbackEnabled} />
        {hint}
      </View>
      <View style={styles.column}>
        <MatchButtons {...props} streams={right} isCompact={isCompact} />
        {state.mode.streams.includes('arithmetic') && (
          <Keypad
            layout="standard"
            rowHeight={SIDE_KEYPAD_ROW_HEIGHT}
            isDisabled={!canRespond(state)}
            dispatch={dispatch}
          />
        )}
      </View>
    </View>
  );
}

/** The stage and its controls. In landscape they flank it, where the thumbs hold a tablet. */
export function TrialLayout(props: TrialLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return width > height ? <LandscapeLayout {...props} /> : <PortraitLayout {...props} />;
}

const styles = StyleSheet.create({
  portrait: { flex: 1, gap: SPACING.md },
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  landscape: { flex: 1, flexDirection: 'row', alignItems: 'stretch', gap: SPACING.xxl },
  column: {
    width: '19%',
    maxHeight: 720,
    height: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
