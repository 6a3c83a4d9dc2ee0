import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MiniGrid } from '@/components/stimuli/MiniGrid';
import { StimulusTile, TILE_RADIUS_RATIO } from '@/components/stimuli/StimulusTile';
import { STREAM_ICONS } from '@/components/stimuli/streamIcons';
import type { TileContent } from '@/components/stimuli/tileContents';
import { Text } from '@/components/Text';
import { createStylesHook, useTheme } from '@/components/theme/theme';
import { getElement } from '@/domain/arrays';
import { getChannelSoundSet } from '@/domain/soundSets';
import { getCurrentChannel, getReferenceChannel, type Channel } from '@/domain/streams';
import type { ComparisonRule } from '@/domain/trials';
import { explanationStrings, type ExplainedStream } from '@/i18n/explanationStrings';

import { ExamplePair } from './ExamplePair';

const EXAMPLE_SIZE = 46;

/** A channel value whose label is short in every sound set. */
const EXAMPLE_VALUE = 1;

/** The star. The square would look like the tile's border. */
const EXAMPLE_SHAPE = 4;

function TileExample(content: TileContent): ReactElement {
  return <StimulusTile content={content} size={EXAMPLE_SIZE} />;
}

function ChannelExample({
  channel,
  soundSetId,
}: {
  channel: Channel;
  soundSetId: string;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (channel === 'color') return <TileExample colorIndex={EXAMPLE_VALUE} />;
  if (channel === 'image') return <TileExample imageIndex={EXAMPLE_VALUE} />;
  if (channel === 'shape') return <TileExample shapeIndex={EXAMPLE_SHAPE} />;
  if (channel === 'symbol' || channel === 'audio' || channel === 'audio2') {
    const label = getElement(getChannelSoundSet(channel, soundSetId).labels, EXAMPLE_VALUE);
    if (channel === 'symbol') return <TileExample text={label} />;
    return (
      <View style={styles.sound}>
        <Icon name={STREAM_ICONS[channel]} size={18} color="primary" />
        <Text variant="badge" color="primary" allowFontScaling={false} numberOfLines={1}>
          {label}
        </Text>
      </View>
    );
  }
  const litCells = { [EXAMPLE_VALUE]: colors.primary };
  return <MiniGrid size={EXAMPLE_SIZE} cellColor={colors.border} litCells={litCells} />;
}

interface StreamExampleProps extends ComparisonRule {
  stream: ExplainedStream;
  soundSetId: string;
}

/** Two trials that make a target of `stream`. */
export function StreamExample({ stream, soundSetId, ...rule }: StreamExampleProps): ReactElement {
  if (stream === 'arithmetic') {
    const { reference, current } = explanationStrings.arithmeticExample;
    return (
      <ExamplePair
        {...rule}
        reference={<TileExample text={reference} />}
        current={<TileExample text={current} />}
      />
    );
  }
  return (
    <ExamplePair
      {...rule}
      reference={<ChannelExample channel={getReferenceChannel(stream)} soundSetId={soundSetId} />}
      current={<ChannelExample channel={getCurrentChannel(stream)} soundSetId={soundSetId} />}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sound: {
    width: EXAMPLE_SIZE,
    height: EXAMPLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: EXAMPLE_SIZE * TILE_RADIUS_RATIO,
    backgroundColor: colors.primaryTint,
  },
}));
