import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { CLASSIC_MODE_ID } from '@/domain/modes';
import { useActiveProfile } from '@/state/selectors';

import { CLASSIC_ITEM, type ModeItem } from './modeItems';
import { ModeRow } from './ModeRow';

export function ClassicCard({ onOpen }: { onOpen: (item: ModeItem) => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isActive = useActiveProfile().modeId === CLASSIC_MODE_ID;
  const cellColor = isActive ? colors.surface : colors.border;
  return (
    <Card style={[styles.card, isActive && styles.active]}>
      <ModeRow
        item={CLASSIC_ITEM}
        leading={<MiniGrid size={38} cellColor={cellColor} litCells={{ 2: colors.primary }} />}
        onOpen={onOpen}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: 0, paddingVertical: 6, borderWidth: 2, borderColor: colors.surface },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
