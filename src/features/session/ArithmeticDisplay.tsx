import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { Badge } from '@/components/Badge';
import { TILE_RADIUS_RATIO } from '@/components/stimuli/StimulusTile';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { OPERATORS } from '@/domain/arithmetic';
import { getElement } from '@/domain/arrays';
import { getOutcome } from '@/domain/scoring';
import { canRespond, getCurrentTrial, type SessionState } from '@/domain/sessionMachine';
import { getChannelValue, getReferenceIndex } from '@/domain/trials';
import { sessionStrings } from '@/i18n/sessionStrings';

import { StimulusGrid } from './StimulusGrid';

export const EQUATION_LINE_HEIGHT = 64;

interface ArithmeticProps {
  state: SessionState;
  isFeedbackEnabled: boolean;
}

function getFontStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * 1.25 };
}

function getReferenceCaption(state: SessionState): string {
  const referenceIndex = getReferenceIndex(state, state.trialIndex);
  return referenceIndex === null ? '' : sessionStrings.stepsBack(state.trialIndex - referenceIndex);
}

/** Stays for the whole trial, unlike the number. An unscored trial has none. */
function Operator({ state, fontSize }: { state: SessionState; fontSize: number }): ReactElement {
  const style = [getFontStyle(fontSize), { width: fontSize }];
  if (!canRespond(state)) return <View style={{ width: fontSize }} />;
  const operator = getElement(
    OPERATORS,
    getChannelValue(getCurrentTrial(state).stimuli, 'operator'),
  );
  const label = sessionStrings.operatorLabel(operator);
  return (
    <Text aria-label={label} weight="bold" align="center" allowFontScaling={false} style={style}>
      {operator}
    </Text>
  );
}

function Entry({ state, fontSize }: { state: SessionState; fontSize: number }): ReactElement {
  const entry = state.entry.replace('-', '−');
  return (
    <Text
      aria-label={sessionStrings.answerLabel(entry)}
      weight="bold"
      color={entry ? 'text' : 'textSecondary'}
      isTabular
      allowFontScaling={false}
      style={[getFontStyle(fontSize), { minWidth: fontSize * 2.2 }]}
    >
      {`= ${entry || '_'}`}
    </Text>
  );
}

/** The previous trial's outcome, until the next entry begins. */
function LastAnswer({ state, isFeedbackEnabled }: ArithmeticProps): ReactElement {
  const styles = useStyles();
  const isShown = isFeedbackEnabled && canRespond(state) && state.entry === '';
  const outcome = isShown ? getOutcome(state, state.trialIndex - 1, 'arithmetic') : null;
  return (
    <View style={styles.lastAnswer}>
      {outcome === 'hit' && (
        <Badge tone="success" icon="checkmark" label={sessionStrings.lastAnswer.hit} />
      )}
      {outcome === 'miss' && (
        <Badge tone="warning" icon="alert-circle" label={sessionStrings.lastAnswer.miss} />
      )}
    </View>
  );
}

function RememberPrompt({ state }: { state: SessionState }): ReactElement {
  return (
    <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {state.phase.name === 'running' && sessionStrings.remember}
    </Text>
  );
}

/** The whole stage of a mode that has only arithmetic. */
export function ArithmeticDisplay({
  tileSize,
  ...props
}: ArithmeticProps & { tileSize: number }): ReactElement {
  const styles = useStyles();
  const { state } = props;
  const box = { width: tileSize, height: tileSize, borderRadius: tileSize * TILE_RADIUS_RATIO };
  const captionProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <View style={styles.display}>
      <View style={styles.operands}>
        <View style={styles.operand}>
          <View style={[styles.reference, box, !canRespond(state) && styles.dimmed]}>
            <Text
              weight="bold"
              color="textSecondary"
              allowFontScaling={false}
              style={getFontStyle(tileSize * 0.4)}
            >
              ?
            </Text>
          </View>
          <Text {...captionProps}>{getReferenceCaption(state)}</Text>
        </View>
        <View style={[styles.centered, { height: tileSize }]}>
          <Operator state={state} fontSize={tileSize * 0.45} />
        </View>
        <View style={styles.operand}>
          <StimulusGrid state={state} size={tileSize} gridSize={1} />
          <Text {...captionProps}>{sessionStrings.now}</Text>
        </View>
      </View>
      <View style={[styles.centered, { height: tileSize * 0.7 }]}>
        {canRespond(state) ? (
          <Entry state={state} fontSize={tileSize * 0.42} />
        ) : (
          <RememberPrompt state={state} />
        )}
      </View>
      <LastAnswer {...props} />
    </View>
  );
}

/** Goes below the grid when the number is on a tile in it. */
export function EquationLine(props: ArithmeticProps): ReactElement {
  const styles = useStyles();
  const { state } = props;
  const operandProps = {
    variant: 'heading',
    color: 'textSecondary',
    allowFontScaling: false,
  } as const;
  return (
    <View style={[styles.centered, { height: EQUATION_LINE_HEIGHT }]}>
      {canRespond(state) ? (
        <View style={styles.equation}>
          <Text {...operandProps}>{getReferenceCaption(state)}</Text>
          <Operator state={state} fontSize={30} />
          <Text {...operandProps}>{sessionStrings.now}</Text>
          <Entry state={state} fontSize={28} />
        </View>
      ) : (
        <RememberPrompt state={state} />
      )}
      <LastAnswer {...props} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  display: { alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  operands: { flexDirection: 'row', gap: SPACING.xs },
  operand: { alignItems: 'center', gap: SPACING.xs },
  reference: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.surfaceRaised,
  },
  dimmed: { opacity: 0.4 },
  equation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lastAnswer: { height: 24, justifyContent: 'center' },
}));
