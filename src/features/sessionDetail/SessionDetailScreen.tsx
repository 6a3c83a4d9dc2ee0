import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function SessionDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SessionDetail" exit="close" />}>{null}</Screen>;
}
