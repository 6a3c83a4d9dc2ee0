import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function UnlockScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Unlock" exit="close" />}>{null}</Screen>;
}
