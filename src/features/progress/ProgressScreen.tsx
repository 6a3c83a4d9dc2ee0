import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ProgressScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Progress" exit="close" />}>{null}</Screen>;
}
