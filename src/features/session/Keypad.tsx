import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import type { KeypadKey } from '@/domain/arithmeticEntry';
import { sessionStrings } from '@/i18n/sessionStrings';

import { ResponseButton } from './ResponseButton';
import type { Dispatch } from './sessionRunner';

/** `wide` leaves room for a grid and match buttons on a small phone. */
export const KEYPAD_LAYOUTS = {
  standard: [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['minus', '0', 'delete'],
  ],
  wide: [
    ['1', '2', '3', '4', '5', 'delete'],
    ['6', '7', '8', '9', '0', 'minus'],
  ],
} as const satisfies Record<string, KeypadKey[][]>;

interface KeyProps {
  isDisabled: boolean;
  dispatch: Dispatch;
}

function Key({ name, isDisabled, dispatch }: KeyProps & { name: KeypadKey }): ReactElement {
  const enterKey = useCallback(() => dispatch({ type: 'keypad', key: name }), [dispatch, name]);
  const label = name === 'minus' || name === 'delete' ? sessionStrings.keypad[name] : name;
  return (
    <ResponseButton label={label} isDisabled={isDisabled} onTouchDown={enterKey}>
      {name === 'delete' ? (
        <Icon name="backspace-outline" size={24} />
      ) : (
        <Text variant="subtitle" weight="medium" maxFontSizeMultiplier={1.3}>
          {name === 'minus' ? '−' : name}
        </Text>
      )}
    </ResponseButton>
  );
}

interface KeypadProps extends KeyProps {
  layout: keyof typeof KEYPAD_LAYOUTS;
  rowHeight: number;
}

/** Memoised, since an entry changes none of its twelve keys. */
export const Keypad = memo(function Keypad({ layout, rowHeight, ...keyProps }: KeypadProps) {
  const gap = layout === 'wide' ? SPACING.xs : SPACING.sm;
  return (
    <View style={{ gap }}>
      {KEYPAD_LAYOUTS[layout].map((names) => (
        <View key={names[0]} style={[styles.row, { gap, height: rowHeight }]}>
          {names.map((name) => (
            <Key key={name} name={name} {...keyProps} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
