import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionState } from '@/domain/sessionMachine';

import { ArithmeticDisplay, EQUATION_LINE_HEIGHT, EquationLine } from './ArithmeticDisplay';
import { Countdown } from './Countdown';
import { CRAB_INDICATOR_HEIGHT, CrabIndicator } from './CrabIndicator';
import { StimulusGrid } from './StimulusGrid';

const MIN_STAGE_SIZE = 120;
const MAX_STAGE_SIZE = 720;
const CENTRAL_TILE_RATIO = 0.6;
const OPERAND_TILE_RATIO = 0.36;

interface StageProps {
  state: SessionState;
  isFeedbackEnabled: boolean;
}

function Stimuli({ size, ...props }: StageProps & { size: number }): ReactElement {
  const { state } = props;
  const hasArithmetic = state.mode.streams.includes('arithmetic');
  if (!state.mode.streams.includes('position')) {
    if (hasArithmetic) return <ArithmeticDisplay {...props} tileSize={size * OPERAND_TILE_RATIO} />;
    return <StimulusGrid state={state} size={size * CENTRAL_TILE_RATIO} gridSize={1} />;
  }
  return (
    <>
      <StimulusGrid state={state} size={size} gridSize={state.settings.gridSize} />
      {hasArithmetic && <EquationLine {...props} />}
    </>
  );
}

function getReservedHeight({ mode }: SessionState): number {
  const hasEquationLine = mode.streams.includes('arithmetic') && mode.streams.includes('position');
  return (mode.crab ? CRAB_INDICATOR_HEIGHT : 0) + (hasEquationLine ? EQUATION_LINE_HEIGHT : 0);
}

/** Shows the stimuli as large as the space that the controls leave. */
export function Stage(props: StageProps): ReactElement {
  const { state } = props;
  const [area, setArea] = useState({ width: 0, height: 0 });
  const availableSize = Math.min(area.width, area.height - getReservedHeight(state));
  const size = Math.floor(Math.min(MAX_STAGE_SIZE, Math.max(MIN_STAGE_SIZE, availableSize)));
  return (
    <View
      testID="stage"
      style={styles.stage}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      <Countdown>
        <View style={[styles.content, area.width === 0 && styles.unmeasured]}>
          {state.mode.crab && <CrabIndicator state={state} />}
          <Stimuli {...props} size={size} />
        </View>
      </Countdown>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // Out of the flow, so that the content's size cannot feed back into the measurement.
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
