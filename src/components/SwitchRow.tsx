import type { ComponentProps, ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { ListRow } from './ListRow';
import { useTheme } from './theme/theme';

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles, and screen readers meet it as one switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            // A hardware keyboard can still focus the switch itself.
            onValueChange={onChange}
            trackColor={{ false: colors.textSecondary, true: colors.primary }}
            thumbColor={colors.onHero}
          />
        </View>
      }
    />
  );
}
