import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StepperRow } from '@/components/StepperRow';
import { Text } from '@/components/Text';
import { LIMITS } from '@/domain/limits';
import { settingsStrings } from '@/i18n/settingsStrings';

interface DailyGoalRowProps {
  dailyGoal: number;
  onChange: (dailyGoal: number) => void;
}

export function DailyGoalRow({ dailyGoal, onChange }: DailyGoalRowProps): ReactElement {
  function stepGoal(direction: -1 | 1): void {
    onChange(dailyGoal + direction);
    // VoiceOver has no live regions.
    AccessibilityInfo.announceForAccessibility(String(dailyGoal + direction));
  }

  return (
    <StepperRow
      title={settingsStrings.dailyGoal}
      hint={settingsStrings.dailyGoalHint}
      canDecrease={dailyGoal > LIMITS.dailyGoal.min}
      canIncrease={dailyGoal < LIMITS.dailyGoal.max}
      onStep={stepGoal}
    >
      <Text variant="label" weight="semibold" isTabular>
        {dailyGoal}
      </Text>
    </StepperRow>
  );
}
