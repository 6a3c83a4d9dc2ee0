import type { ReactElement } from 'react';

import { StepperRow } from '@/components/StepperRow';
import { Text } from '@/components/Text';
import { LIMITS } from '@/domain/limits';
import { settingsStrings } from '@/i18n/settingsStrings';

interface DailyGoalRowProps {
  dailyGoal: number;
  onChange: (dailyGoal: number) => void;
}

export function DailyGoalRow({ dailyGoal, onChange }: DailyGoalRowProps): ReactElement {
  return (
    <StepperRow
      title={settingsStrings.dailyGoal}
      hint={settingsStrings.dailyGoalHint}
      canDecrease={dailyGoal > LIMITS.dailyGoal.min}
      canIncrease={dailyGoal < LIMITS.dailyGoal.max}
      onStep={(direction) => onChange(dailyGoal + direction)}
    >
      <Text variant="label" weight="semibold" isTabular aria-live="polite">
        {dailyGoal}
      </Text>
    </StepperRow>
  );
}
