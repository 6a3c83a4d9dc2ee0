import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ModeSettingsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ModeSettings" exit="close" />}>{null}</Screen>;
}
