import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function SessionScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Session" exit="close" />}>{null}</Screen>;
}
