import { createRange } from '@/domain/arrays';
import { getReferenceIndex, type ComparisonRule } from '@/domain/trials';

/** More slots than this are too small to read on a 320 pt screen. */
const MAX_SLOT_COUNT = 8;

export interface OrderDiagram {
  /** The trial index of each slot. Null stands for omitted trials. */
  slots: (number | null)[];
  /** The slots of each comparison, in order of play. */
  links: { currentSlot: number; referenceSlot: number }[];
}

/** The first comparisons of a session. A long run of trials keeps only those that are compared. */
export function getOrderDiagram(rule: ComparisonRule): OrderDiagram {
  const { mode, n } = rule;
  const trialCount = mode.crab ? Math.max(2 * n, n + 2) : n + 2;
  const keptIndexes = mode.crab ? [0, n - 2, n - 1, n, n + 1, 2 * n - 1] : [0, 1, n - 1, n, n + 1];
  const slots = createRange(trialCount)
    .map((index) => (trialCount <= MAX_SLOT_COUNT || keptIndexes.includes(index) ? index : null))
    .filter((index, slot, allSlots) => index !== null || allSlots[slot - 1] !== null);
  const links = slots.flatMap((trialIndex, currentSlot) => {
    const referenceIndex = trialIndex === null ? null : getReferenceIndex(rule, trialIndex);
    if (referenceIndex === null) return [];
    return [{ currentSlot, referenceSlot: slots.indexOf(referenceIndex) }];
  });
  return { slots, links };
}
