import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Tile } from '@/components/Tile';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { canAccess } from '@/domain/access';
import { getMode } from '@/domain/modes';
import { commonStrings } from '@/i18n/commonStrings';
import { modesStrings } from '@/i18n/modesStrings';
import { useActiveProfile, useIsPremium } from '@/state/selectors';

import { isItemActive, type ModeItem } from './modeItems';

const STATUSES = {
  locked: { label: commonStrings.locked, icon: 'lock-closed', size: 18, color: 'textSecondary' },
  active: { label: modesStrings.active, icon: 'checkmark-circle', size: 26, color: 'primary' },
  available: { label: null, icon: 'chevron-forward', size: 18, color: 'textSecondary' },
} as const;

interface ModeRowProps {
  item: ModeItem;
  /** Defaults to the item's icon. */
  leading?: ReactNode;
  /** Not called for a locked item, which opens Unlock. */
  onOpen: (item: ModeItem) => void;
}

export function ModeRow({ item, leading, onOpen }: ModeRowProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const isPremium = useIsPremium();
  const activeMode = getMode(useActiveProfile().modeId);
  const isActive = isItemActive(item, activeMode);
  const isLocked = item.variants.some(
    ({ id }) => !canAccess({ kind: 'mode', modeId: id }, isPremium),
  );
  const unlockedStatus = isActive ? STATUSES.active : STATUSES.available;
  const status = isLocked ? STATUSES.locked : unlockedStatus;
  const subtitle =
    isActive && item.variants.length > 1 ? modesStrings.variant(activeMode) : item.subtitle;

  return (
    <ListRow
      title={item.title}
      titleColor={isActive && !leading ? 'primary' : 'text'}
      subtitle={subtitle}
      aria-label={[item.title, subtitle, status.label].filter(Boolean).join(', ')}
      leading={leading ?? <Tile icon={item.icon} />}
      trailing={<Icon name={status.icon} size={status.size} color={status.color} />}
      onPress={() => (isLocked ? openScreen('/unlock') : onOpen(item))}
    />
  );
}
