import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { Palette } from '@/components/theme/palette';
import { useTheme } from '@/components/theme/theme';
import { FONT_FAMILIES } from '@/components/theme/typography';
import type { ComparisonRule } from '@/domain/trials';
import { explanationStrings } from '@/i18n/explanationStrings';

import { ExplanationCard } from './ExplanationCard';
import { getOrderDiagram, type OrderDiagram } from './orderDiagram';

const SLOT_SIZE = 34;
const SLOT_PITCH = 42;
const LINK_RISE = 10;
const LINK_RADIUS = 8;
/** Separates a link that leaves a slot from one that arrives at it. */
const LINK_OFFSET = 4;

function getSlotCenter(slot: number): number {
  return (slot + 0.5) * SLOT_PITCH;
}

/** An arrow over the slots, whose top edge is at y = 0, from a trial back to its reference. */
function getLinkPath(link: OrderDiagram['links'][number], linkIndex: number): string {
  const startX = getSlotCenter(link.currentSlot) - LINK_OFFSET;
  const endX = getSlotCenter(link.referenceSlot) + LINK_OFFSET;
  const topY = -(linkIndex + 2) * LINK_RISE;
  return (
    `M${startX} -4V${topY + LINK_RADIUS}Q${startX} ${topY} ${startX - LINK_RADIUS} ${topY}` +
    `H${endX + LINK_RADIUS}Q${endX} ${topY} ${endX} ${topY + LINK_RADIUS}V-4m-4 -4l4 4l4 -4`
  );
}

/** The first comparison is emphasized, and later ones are tinted. */
function getSlotColors(linkIndex: number, colors: Palette): { fill: string; content: string } {
  if (linkIndex === -1) return { fill: colors.surfaceMuted, content: colors.textSecondary };
  if (linkIndex === 0) return { fill: colors.primary, content: colors.onPrimary };
  return { fill: colors.primaryTint, content: colors.primary };
}

function OrderFigure({ slots, links }: OrderDiagram): ReactElement {
  const { colors } = useTheme();
  const linksHeight = (links.length + 1) * LINK_RISE + 2;
  const height = linksHeight + SLOT_SIZE;
  const viewBox = `0 ${-linksHeight} ${slots.length * SLOT_PITCH} ${height}`;
  return (
    <Svg width="100%" height={height} viewBox={viewBox}>
      {links.map((link, linkIndex) => (
        <Path
          key={link.currentSlot}
          d={getLinkPath(link, linkIndex)}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={linkIndex === 0 ? 1 : 0.45}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {slots.map((trialIndex, slot) => {
        const linkIndex = links.findIndex(
          ({ currentSlot, referenceSlot }) => slot === currentSlot || slot === referenceSlot,
        );
        const { fill, content } = getSlotColors(linkIndex, colors);
        return (
          <G key={slot} transform={`translate(${getSlotCenter(slot)} 0)`}>
            {trialIndex !== null && (
              <Rect x={-SLOT_SIZE / 2} width={SLOT_SIZE} height={SLOT_SIZE} rx={10} fill={fill} />
            )}
            <SvgText
              y={SLOT_SIZE / 2 + 5}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.semibold}
              fontSize={15}
              fill={content}
            >
              {trialIndex === null ? '…' : String(trialIndex + 1)}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}

/** Which trials are compared. */
export function OrderCard({ mode, n }: ComparisonRule): ReactElement {
  return (
    <ExplanationCard
      title={mode.crab ? explanationStrings.crabTitle : explanationStrings.forwardTitle(n)}
      message={mode.crab ? explanationStrings.crabRule(n) : explanationStrings.forwardRule(n)}
    >
      <View aria-hidden>
        <OrderFigure {...getOrderDiagram({ mode, n })} />
      </View>
    </ExplanationCard>
  );
}
