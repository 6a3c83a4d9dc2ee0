import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonPair } from '@/components/ButtonPair';
import { Sheet } from '@/components/Sheet';
import { StatTile, StatTileRow } from '@/components/StatTile';
import { Text } from '@/components/Text';
import type { ImportPlan } from '@/domain/backup/importPlan';
import { getLocalDate } from '@/domain/localDate';
import { backupStrings } from '@/i18n/backupStrings';
import { commonStrings } from '@/i18n/commonStrings';
import { formatInteger } from '@/i18n/format';
import { useToday } from '@/state/contexts';

import type { ImportPreview } from './useBackupActions';

type PreviewStatus = keyof typeof backupStrings.previewTitles;

function getPreviewStatus(plan: ImportPlan): PreviewStatus {
  if (plan.exceedsProfileLimit) return 'refused';
  return plan.newProfiles.length + plan.newSessions.length > 0 ? 'mergeable' : 'nothingNew';
}

interface ImportPreviewSheetProps {
  preview: ImportPreview;
  onMerge: () => void;
  onClose: () => void;
}

export function ImportPreviewSheet({
  preview: { fileName, backup, plan },
  onMerge,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const today = useToday();
  const status = getPreviewStatus(plan);
  const exportDate = getLocalDate(Date.parse(backup.exportedAt));
  const profileCount = plan.newProfiles.length;
  const sessionCount = plan.newSessions.length;
  return (
    <Sheet
      title={backupStrings.previewTitles[status]}
      subtitle={backupStrings.fileSummary(fileName, exportDate, today)}
      onClose={onClose}
      footer={
        status === 'mergeable' ? (
          <ButtonPair
            secondary={{ label: commonStrings.cancel, onPress: onClose }}
            primary={{ label: backupStrings.merge, onPress: onMerge }}
          />
        ) : (
          <Button variant="secondary" label={backupStrings.ok} onPress={onClose} />
        )
      }
    >
      <StatTileRow>
        <StatTile
          value={formatInteger(profileCount)}
          label={backupStrings.newProfiles(profileCount)}
        />
        <StatTile
          value={formatInteger(sessionCount)}
          label={backupStrings.newSessions(sessionCount)}
        />
        <StatTile
          value={formatInteger(plan.skippedSessionCount)}
          label={backupStrings.alreadyHere}
        />
      </StatTileRow>
      {status === 'refused' ? (
        <Banner
          tone="warning"
          icon="people"
          title={backupStrings.profileLimitTitle}
          message={backupStrings.profileLimitMessage(plan.localProfileCount, profileCount)}
        />
      ) : (
        <Text color="textSecondary">
          {status === 'mergeable' ? backupStrings.mergeSummary(plan) : backupStrings.nothingNew}
        </Text>
      )}
    </Sheet>
  );
}
