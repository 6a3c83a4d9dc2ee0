import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function RemindersScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Reminders" exit="close" />}>{null}</Screen>;
}
