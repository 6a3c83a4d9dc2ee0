import type { IconName } from '@/components/Icon';
import { STREAM_ICONS } from '@/components/stimuli/streamIcons';
import { COMBINATIONS, getVariants, PRESETS } from '@/domain/modeCombinations';
import { CLASSIC_MODE_ID, getMode, type Mode } from '@/domain/modes';
import type { Stream } from '@/domain/streams';
import { modesStrings } from '@/i18n/modesStrings';

/** One entry of the Modes screen: Classic, a preset or a workshop combination. */
export interface ModeItem {
  title: string;
  subtitle: string;
  icon: IconName;
  /** The variant that the entry's sheet opens with, unless another one is active. */
  defaultMode: Mode;
  variants: readonly Mode[];
}

/** The most distinctive stream first. */
const ICON_STREAMS: readonly Stream[] = [
  'arithmetic',
  'symbol',
  'shape',
  'audio2',
  'image',
  'color',
  'position',
];

function getModeIcon({ crab, streams }: Mode): IconName {
  if (crab) return 'swap-horizontal';
  return STREAM_ICONS[ICON_STREAMS.find((stream) => streams.includes(stream)) ?? 'audio'];
}

function createSingleItem(mode: Mode): ModeItem {
  return {
    title: mode.name,
    subtitle: modesStrings.descriptions[mode.id] ?? '',
    icon: getModeIcon(mode),
    defaultMode: mode,
    variants: [mode],
  };
}

function createCombinationItem(mode: Mode): ModeItem {
  const variants = getVariants(mode);
  const description = mode.id === CLASSIC_MODE_ID ? undefined : modesStrings.descriptions[mode.id];
  return {
    title: mode.combinationName ?? mode.name,
    subtitle: description ?? modesStrings.variantCount(variants.length),
    icon: getModeIcon(mode),
    defaultMode: mode,
    variants,
  };
}

export const CLASSIC_ITEM = createSingleItem(getMode(CLASSIC_MODE_ID));

export const PRESET_ITEMS = PRESETS.map(createSingleItem);

export const WORKSHOP_GROUPS = [...new Set(COMBINATIONS.map(({ streams }) => streams.length))].map(
  (streamCount) => ({
    streamCount,
    items: COMBINATIONS.filter(({ streams }) => streams.length === streamCount).map(
      createCombinationItem,
    ),
  }),
);

/** Classic is also a variant of a combination, and only its own entry counts as active. */
export function isItemActive(item: ModeItem, activeMode: Mode): boolean {
  if (activeMode.id === CLASSIC_MODE_ID) return item === CLASSIC_ITEM;
  return item.variants.includes(activeMode);
}
