import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { STREAM_ICONS } from '@/components/stimuli/streamIcons';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { TONES, type Tone } from '@/components/theme/palette';
import type { Mode } from '@/domain/modes';
import { getCurrentChannel, getReferenceChannel, type MatchStream } from '@/domain/streams';
import { sessionStrings } from '@/i18n/sessionStrings';
import { getStreamName } from '@/i18n/streamStrings';

import type { MatchFeedback } from './feedback';
import { ResponseButton } from './ResponseButton';
import type { Dispatch } from './sessionRunner';
import { STREAM_KEYS } from './shortcuts';

const FEEDBACK_STYLES: Record<MatchFeedback, { tone: Tone; icon: IconName }> = {
  pressed: { tone: 'primary', icon: 'radio-button-on' },
  hit: { tone: 'success', icon: 'checkmark' },
  falseAlarm: { tone: 'danger', icon: 'close' },
  miss: { tone: 'warning', icon: 'alert-circle' },
};

/** A cross-modal button reads as "then → now", such as speaker → eye. */
function getStreamIcons(stream: MatchStream, mode: Mode): IconName[] {
  const channels = [getReferenceChannel(stream), getCurrentChannel(stream)];
  const [thenIcon, nowIcon] = channels.map((channel) =>
    channel === 'symbol' || channel === 'audio' ? STREAM_ICONS[channel] : undefined,
  );
  if (thenIcon && nowIcon && mode.streams.includes('symbol')) {
    return [thenIcon, 'arrow-forward', nowIcon];
  }
  return [STREAM_ICONS[stream]];
}

interface MatchButtonProps {
  mode: Mode;
  stream: MatchStream;
  feedback: MatchFeedback | null;
  isDisabled: boolean;
  isCompact: boolean;
  hasKeyHint: boolean;
  dispatch: Dispatch;
}

/** Memoised, so that a trial renders only the buttons that change. */
export const MatchButton = memo(function MatchButton({
  mode,
  stream,
  feedback,
  isDisabled,
  isCompact,
  hasKeyHint,
  dispatch,
}: MatchButtonProps): ReactElement {
  const name = getStreamName(stream, mode);
  const feedbackStyle = feedback && FEEDBACK_STYLES[feedback];
  const color = feedbackStyle ? TONES[feedbackStyle.tone].content : 'text';
  const icons = feedbackStyle ? [feedbackStyle.icon] : getStreamIcons(stream, mode);
  const respond = useCallback(() => dispatch({ type: 'match', stream }), [dispatch, stream]);
  return (
    <ResponseButton
      label={name}
      // A spoken miss would talk over the next clip.
      status={feedback && feedback !== 'miss' ? sessionStrings.feedback[feedback] : undefined}
      tone={feedbackStyle?.tone}
      isDisabled={isDisabled}
      isLarge={!isCompact}
      onTouchDown={respond}
    >
      <View style={[styles.icons, !isCompact && styles.largeIcons]}>
        {icons.map((icon, index) => (
          <Icon key={index} name={icon} size={isCompact ? 17 : 28} color={color} />
        ))}
      </View>
      <Text
        variant={isCompact ? 'badge' : 'label'}
        weight="semibold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isCompact ? 1.3 : 1.5}
        style={styles.name}
      >
        {name}
      </Text>
      {hasKeyHint && (
        <Text variant="badge" color="textSecondary" allowFontScaling={false} style={styles.keyHint}>
          {STREAM_KEYS[stream]}
        </Text>
      )}
    </ResponseButton>
  );
});

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', gap: SPACING.xs, marginBottom: 1 },
  largeIcons: { marginBottom: SPACING.sm },
  name: { paddingHorizontal: 2 },
  keyHint: { position: 'absolute', top: 6, right: 10 },
});
