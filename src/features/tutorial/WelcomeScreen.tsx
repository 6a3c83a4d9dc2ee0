import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function WelcomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Welcome" exit="close" />}>{null}</Screen>;
}
