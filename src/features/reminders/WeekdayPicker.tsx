import type { Day } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import { createStylesHook } from '@/components/theme/theme';
import { Touchable } from '@/components/Touchable';
import { canToggleWeekday, getOrderedWeekdays, type Reminder } from '@/domain/reminder';
import { reminderStrings, WEEKDAY_NAMES } from '@/i18n/reminderStrings';
import { useLocaleSettings } from '@/state/useLocaleSettings';

/** Seven touch targets, inside the paddings of the screen and the card. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * (SPACING.lg + SPACING.sm);

interface WeekdayPickerProps {
  reminder: Reminder;
  onToggle: (weekday: Day) => void;
}

export function WeekdayPicker({ reminder, onToggle }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { firstWeekday } = useLocaleSettings();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH;
  const [isHintShown, setIsHintShown] = useState(false);

  function pressWeekday(weekday: Day): void {
    const canToggle = canToggleWeekday(reminder, weekday);
    setIsHintShown(!canToggle);
    if (canToggle) onToggle(weekday);
    else AccessibilityInfo.announceForAccessibility(reminderStrings.lastWeekday);
  }

  return (
    <>
      <View
        role="group"
        aria-label={reminderStrings.weekdaysLabel}
        style={[styles.weekdays, isNarrow ? styles.twoRows : styles.singleRow]}
      >
        {getOrderedWeekdays(firstWeekday).map((weekday) => {
          const isSelected = reminder.weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              onPress={() => pressWeekday(weekday)}
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
              >
                {WEEKDAY_NAMES[weekday].charAt(0)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {isHintShown && (
        <Text role="alert" variant="caption" color="warning" align="center">
          {reminderStrings.lastWeekday}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  weekdays: { flexDirection: 'row', alignSelf: 'center' },
  singleRow: { width: '100%', maxWidth: 400, justifyContent: 'space-evenly' },
  twoRows: {
    width: 4 * (MIN_TOUCH_SIZE + SPACING.sm),
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  weekday: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
