import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { COMBINATIONS, WORKSHOP_VARIANTS } from '@/domain/modeCombinations';
import { modesStrings } from '@/i18n/modesStrings';

import { ClassicCard } from './ClassicCard';
import { PRESET_ITEMS, WORKSHOP_GROUPS, type ModeItem } from './modeItems';
import { ModeRow } from './ModeRow';

interface ModeListProps {
  onOpen: (item: ModeItem) => void;
}

function ModeGroup({ items, onOpen }: ModeListProps & { items: ModeItem[] }): ReactElement {
  return (
    <ListCard>
      {items.map((item) => (
        <ModeRow key={item.defaultMode.id} item={item} onOpen={onOpen} />
      ))}
    </ListCard>
  );
}

/** Memoized, so that opening a sheet does not render every row again. */
export const ModeList = memo(function ModeList({ onOpen }: ModeListProps): ReactElement {
  return (
    <>
      <ClassicCard onOpen={onOpen} />
      <SectionLabel>{modesStrings.presets}</SectionLabel>
      <ModeGroup items={PRESET_ITEMS} onOpen={onOpen} />
      <View style={styles.workshop}>
        <Text role="heading" variant="heading">
          {modesStrings.workshop}
        </Text>
        <Text variant="caption" color="textSecondary">
          {modesStrings.workshopSize(COMBINATIONS.length, WORKSHOP_VARIANTS.length)}
        </Text>
      </View>
      {WORKSHOP_GROUPS.map(({ streamCount, items }) => (
        <Fragment key={streamCount}>
          <SectionLabel>{modesStrings.streamCount(streamCount)}</SectionLabel>
          <ModeGroup items={items} onOpen={onOpen} />
        </Fragment>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  workshop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.md,
    marginHorizontal: SPACING.xs,
  },
});
