import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Tile } from '@/components/Tile';
import { MAX_PROFILE_COUNT } from '@/domain/access';
import { MODES } from '@/domain/modes';
import { unlockStrings } from '@/i18n/unlockStrings';

const PRESET_COUNT = MODES.filter(({ family }) => family === 'preset').length;

const { workshop, sounds, grids, profiles, backup } = unlockStrings.features;

const FEATURES: readonly { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'apps',
    title: workshop.title,
    subtitle: workshop.subtitle(MODES.length - PRESET_COUNT, PRESET_COUNT),
  },
  { icon: 'musical-notes', ...sounds },
  { icon: 'grid', ...grids },
  { icon: 'people', title: profiles.title(MAX_PROFILE_COUNT), subtitle: profiles.subtitle },
  { icon: 'share-outline', ...backup },
];

export function FeatureList({ isPremium }: { isPremium: boolean }): ReactElement {
  return (
    <ListCard>
      {FEATURES.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          accessible
          title={title}
          subtitle={subtitle}
          leading={<Tile icon={icon} />}
          trailing={isPremium && <Icon name="checkmark" color="success" />}
        />
      ))}
    </ListCard>
  );
}
