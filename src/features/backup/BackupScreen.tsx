import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { selectSessionCounts } from '@/data/sessionCounts';
import { backupStrings } from '@/i18n/backupStrings';
import { useQuery } from '@/state/useQuery';

import { ActionList } from './ActionList';
import { ActivityCard } from './ActivityCard';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { useBackupActions } from './useBackupActions';

export function BackupScreen(): ReactElement {
  const actions = useBackupActions();
  const { activity, failure, preview } = actions;
  const query = useQuery(selectSessionCounts);

  // Progress is not a modal, because iOS cannot present the share sheet while a modal closes.
  const footer = activity ? (
    <ActivityCard activity={activity} onCancel={actions.cancelTask} />
  ) : (
    failure && (
      <Banner
        tone="danger"
        icon="alert-circle"
        {...failure}
        action={{ label: backupStrings.dismiss, onPress: actions.dismissFailure }}
      />
    )
  );

  return (
    <Screen header={<ScreenHeader title={backupStrings.title} exit="back" />} footer={footer}>
      <QueryView query={query}>
        {(sessionCounts) => <ActionList actions={actions} sessionCounts={sessionCounts} />}
      </QueryView>
      {preview && (
        <ImportPreviewSheet
          preview={preview}
          onMerge={() => actions.startMerge(preview.backup)}
          onClose={actions.closePreview}
        />
      )}
    </Screen>
  );
}
