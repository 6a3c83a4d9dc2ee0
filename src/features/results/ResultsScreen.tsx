import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ResultsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Results" exit="close" />}>{null}</Screen>;
}
