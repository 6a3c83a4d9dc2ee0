import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { getMode } from '@/domain/modes';
import { getOverallPercent, getStreamPercent } from '@/domain/scoring';
import type { Session } from '@/domain/session';
import { commonStrings } from '@/i18n/commonStrings';
import { formatCount, formatTime, joinDetails } from '@/i18n/format';
import { preventLineBreaks } from '@/i18n/preventLineBreaks';
import { formatSessionTitle } from '@/i18n/sessionDescription';
import { getStreamName } from '@/i18n/streamStrings';
import { useLocaleSettings } from '@/state/useLocaleSettings';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Tile } from './Tile';
import { useScaledCardWidth } from './useCardContentWidth';

/** More stream scores than this do not fit on one line. */
const MAX_LISTED_STREAM_COUNT = 2;

/** A narrower card has no room for the streams beside the time. */
const MIN_STREAMS_CARD_WIDTH = 280;

function describeStreams({ modeId, perStream }: Session): string[] {
  if (perStream.length > MAX_LISTED_STREAM_COUNT) return [formatCount(perStream.length, 'stream')];
  const mode = getMode(modeId);
  return perStream.map((score) =>
    preventLineBreaks(`${getStreamName(score.stream, mode)} ${getStreamPercent(score)}`),
  );
}

interface SessionRowProps extends AccessibilityProps {
  session: Session;
  /** For a list that mixes profiles. */
  profileName?: string;
  onPress: () => void;
}

export function SessionRow({ session, profileName, ...rowProps }: SessionRowProps): ReactElement {
  const modeName = getMode(session.modeId).name;
  const time = formatTime(new Date(session.startedAt), useLocaleSettings());
  const streams = useScaledCardWidth() >= MIN_STREAMS_CARD_WIDTH ? describeStreams(session) : [];
  const percent = `${getOverallPercent(session)}%`;
  const direction = session.levelChange === 0 ? null : session.levelChange > 0 ? 'up' : 'down';
  const directionColor = direction === 'up' ? 'success' : 'warning';
  const label = [
    formatSessionTitle(session),
    profileName,
    time,
    percent,
    direction && commonStrings.levelChangeLabel[direction],
  ];
  return (
    <ListRow
      aria-label={label.filter(Boolean).join(', ')}
      title={modeName}
      subtitle={joinDetails(time, ...(profileName ? [profileName] : streams))}
      leading={<Tile text={String(session.n)} />}
      trailing={
        <View style={styles.score}>
          <Text variant="label" weight="semibold" isTabular>
            {percent}
          </Text>
          {direction && (
            <View style={styles.levelChange}>
              <Icon name={`arrow-${direction}`} size={12} color={directionColor} />
              <Text variant="badge" color={directionColor}>
                {commonStrings.levelChange[direction]}
              </Text>
            </View>
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end', gap: 2 },
  levelChange: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
