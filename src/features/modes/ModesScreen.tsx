import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ModesScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Modes" exit="close" />}>{null}</Screen>;
}
