import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { canAccess } from '@/domain/access';
import { commonStrings } from '@/i18n/commonStrings';
import { settingsStrings } from '@/i18n/settingsStrings';
import { useIsPremium } from '@/state/selectors';

import { DeleteAllDataRow } from './DeleteAllDataRow';

export function DataCard(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const isPremium = useIsPremium();
  const openUnlock = (): void => openScreen('/unlock');

  return (
    <ListCard>
      {canAccess({ kind: 'backup' }, isPremium) ? (
        <ListRow title={settingsStrings.backup} onPress={() => openScreen('/settings/backup')} />
      ) : (
        <ListRow
          title={settingsStrings.backup}
          aria-label={`${settingsStrings.backup}, ${commonStrings.locked}`}
          trailing={<Icon name="lock-closed" size={18} color="textSecondary" />}
          onPress={openUnlock}
        />
      )}
      {isPremium ? (
        <ListRow
          title={settingsStrings.premium}
          aria-label={`${settingsStrings.premium}, ${settingsStrings.unlocked}`}
          trailing={<Badge tone="success" icon="checkmark" label={settingsStrings.unlocked} />}
          onPress={openUnlock}
        />
      ) : (
        <ListRow
          title={settingsStrings.premium}
          subtitle={settingsStrings.premiumOffer}
          onPress={openUnlock}
        />
      )}
      <DeleteAllDataRow />
    </ListCard>
  );
}
