import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ProfilesScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Profiles" exit="close" />}>{null}</Screen>;
}
