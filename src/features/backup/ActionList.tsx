import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { Tile } from '@/components/Tile';
import { CSV_FORMAT } from '@/domain/backup/csvFormat';
import { JSON_FORMAT } from '@/domain/backup/jsonFormat';
import { getInitial, type Profile } from '@/domain/profile';
import { backupStrings } from '@/i18n/backupStrings';
import { commonStrings } from '@/i18n/commonStrings';
import { useActiveProfile, useProfiles } from '@/state/selectors';

import type { BackupActions } from './useBackupActions';

interface ActionRowProps {
  actions: BackupActions;
  tile: ComponentProps<typeof Tile>;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function ActionRow({ actions, tile, ...row }: ActionRowProps): ReactElement {
  const lockProps = actions.isLocked && {
    trailing: <Icon name="lock-closed" size={18} color="textSecondary" />,
    'aria-label': [row.title, row.subtitle, commonStrings.locked].join(', '),
  };
  return (
    <ListRow
      {...row}
      {...lockProps}
      leading={<Tile {...tile} />}
      isDisabled={actions.activity !== null}
    />
  );
}

interface ActionListProps {
  actions: BackupActions;
  /** By profile id. */
  sessionCounts: ReadonlyMap<string, number>;
}

export function ActionList({ actions, sessionCounts }: ActionListProps): ReactElement {
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const getSessionCount = ({ id }: Profile): number => sessionCounts.get(id) ?? 0;
  const totalSessionCount = profiles.reduce((sum, profile) => sum + getSessionCount(profile), 0);

  return (
    <>
      {actions.isSplitRequired && (
        <>
          <SectionLabel>{backupStrings.splitSection}</SectionLabel>
          <ListCard>
            {profiles.map((profile) => (
              <ActionRow
                key={profile.id}
                actions={actions}
                tile={{ text: getInitial(profile) }}
                title={profile.name}
                subtitle={backupStrings.sessionCount(getSessionCount(profile))}
                onPress={() => actions.startExport(JSON_FORMAT, profile.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SectionLabel>{backupStrings.exportSection}</SectionLabel>
      <ListCard>
        <ActionRow
          actions={actions}
          tile={{ icon: 'person' }}
          title={backupStrings.thisProfile}
          subtitle={backupStrings.profileSummary(
            activeProfile.name,
            getSessionCount(activeProfile),
          )}
          onPress={() => actions.startExport(JSON_FORMAT, activeProfile.id)}
        />
        <ActionRow
          actions={actions}
          tile={{ icon: 'albums' }}
          title={backupStrings.allData}
          subtitle={backupStrings.allDataSummary(profiles.length, totalSessionCount)}
          onPress={() => actions.startExport(JSON_FORMAT, null)}
        />
        <ActionRow
          actions={actions}
          tile={{ icon: 'document-text' }}
          title={backupStrings.spreadsheet}
          subtitle={backupStrings.spreadsheetSummary}
          onPress={() => actions.startExport(CSV_FORMAT, null)}
        />
      </ListCard>
      <SectionLabel>{backupStrings.importSection}</SectionLabel>
      <ListCard>
        <ActionRow
          actions={actions}
          tile={{ icon: 'download' }}
          title={backupStrings.chooseFile}
          subtitle={backupStrings.chooseFileSummary}
          onPress={actions.startImport}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {backupStrings.note}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACING.xs },
});
