import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function TutorialScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Tutorial" exit="close" />}>{null}</Screen>;
}
