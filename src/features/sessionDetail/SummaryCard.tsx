import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { getOverallPercent } from '@/domain/scoring';
import type { Session, SessionRecord } from '@/domain/session';
import { commonStrings } from '@/i18n/commonStrings';
import { formatCount, formatDuration, joinDetails } from '@/i18n/format';
import { summarizeMistakes } from '@/i18n/mistakeSummary';
import { preventLineBreaks } from '@/i18n/preventLineBreaks';
import { formatSessionStart } from '@/i18n/sessionDescription';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';
import { useToday } from '@/state/contexts';
import { useProfiles } from '@/state/selectors';
import { useLocaleSettings } from '@/state/useLocaleSettings';

import { getDetailHeadings } from './detailHeadings';
import { SettingsGrid } from './SettingsGrid';
import { buildStreamMetrics } from './streamMetrics';
import { StreamStatistics } from './StreamStatistics';
import { TermsSheet } from './TermsSheet';

function LevelChangeBadge({ session }: { session: Session }): ReactElement | null {
  const { up, down } = commonStrings.levelChangeLabel;
  if (session.levelChange === 0) return null;
  return session.levelChange > 0 ? (
    <Badge label={up} tone="success" icon="arrow-up" />
  ) : (
    <Badge label={down} tone="warning" icon="arrow-down" />
  );
}

function Overview({ record }: { record: SessionRecord }): ReactElement {
  const { session } = record;
  const profiles = useProfiles();
  const [areTermsOpen, setAreTermsOpen] = useState(false);
  const { subtitle } = getDetailHeadings(session);
  const percent = getOverallPercent(session);
  const profileName = profiles.find(({ id }) => id === session.profileId)?.name ?? null;
  const details = joinDetails(
    profiles.length > 1 && profileName,
    formatSessionStart(session, useToday(), useLocaleSettings()),
    formatCount(session.trials, 'trial'),
    preventLineBreaks(formatDuration(session.durationMs)),
    session.source === 'imported' && sessionDetailStrings.imported,
  );
  return (
    <View style={[styles.section, styles.overview]}>
      {subtitle !== null && (
        <Text variant="label" color="primary">
          {subtitle}
        </Text>
      )}
      <View style={styles.scoreRow}>
        <View style={styles.score}>
          <Text variant="title" aria-label={sessionDetailStrings.overallScore(percent)}>
            {percent}%
          </Text>
          <LevelChangeBadge session={session} />
        </View>
        <IconButton
          icon="help"
          label={sessionDetailStrings.termsTitle}
          onPress={() => setAreTermsOpen(true)}
        />
      </View>
      <Text variant="smallLabel">{summarizeMistakes(record)}</Text>
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
      {areTermsOpen && <TermsSheet onClose={() => setAreTermsOpen(false)} />}
    </View>
  );
}

export function SummaryCard({ record }: { record: SessionRecord }): ReactElement {
  return (
    <ListCard>
      <Overview record={record} />
      <View style={styles.section}>
        <StreamStatistics streams={buildStreamMetrics(record)} />
      </View>
      <View style={styles.section}>
        <SettingsGrid session={record.session} />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  overview: { gap: 2 },
  scoreRow: { flexDirection: 'row', alignItems: 'center' },
  score: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
