import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { ButtonPair } from '@/components/ButtonPair';
import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/components/theme/metrics';
import { Tile } from '@/components/Tile';
import { useLeaveConfirmation } from '@/components/useLeaveConfirmation';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { getMode } from '@/domain/modes';
import { commonStrings } from '@/i18n/commonStrings';
import { summarizeMistakes } from '@/i18n/mistakeSummary';
import { resultsStrings } from '@/i18n/resultsStrings';
import { useAppStores } from '@/state/contexts';

import { ScoreSummary } from './ScoreSummary';
import { StreamResult } from './StreamResult';

export function ResultsScreen(): ReactElement {
  const { finishedSession, saveResult } = useStore(useAppStores().sessionStore);
  const { openScreen, replaceScreen, returnHome } = useScreenNavigation();
  const hasSaveFailed = finishedSession?.saveStatus === 'failed';
  useLeaveConfirmation(hasSaveFailed, {
    title: resultsStrings.leaveTitle,
    message: resultsStrings.leaveMessage,
    confirmLabel: resultsStrings.leave,
    cancelLabel: commonStrings.cancel,
    isDestructive: true,
  });
  if (!finishedSession) return <Redirect href="/" />;

  const { result, saveStatus } = finishedSession;
  const mode = getMode(result.session.modeId);
  const footer = (
    <ButtonPair
      secondary={{ label: commonStrings.home, onPress: returnHome }}
      primary={
        hasSaveFailed
          ? { label: commonStrings.retry, onPress: () => void saveResult(result) }
          : {
              label: resultsStrings.again,
              icon: 'refresh',
              // The next session starts from the level that this save writes.
              isBusy: saveStatus === 'saving',
              onPress: () => replaceScreen('/session'),
            }
      }
    />
  );

  return (
    <Screen footer={footer}>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={resultsStrings.saveFailedTitle}
          message={resultsStrings.saveFailedMessage}
        />
      )}
      <ScoreSummary result={result} />
      <Card style={styles.streams}>
        {result.session.perStream.map((score) => (
          <StreamResult key={score.stream} score={score} mode={mode} />
        ))}
      </Card>
      {!hasSaveFailed && saveStatus !== 'deleted' && (
        <ListCard>
          <ListRow
            title={resultsStrings.reviewTrials}
            subtitle={summarizeMistakes(result)}
            leading={<Tile icon="list" />}
            onPress={() => openScreen(`/history/${result.session.id}`)}
          />
        </ListCard>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ streams: { gap: SPACING.lg } });
