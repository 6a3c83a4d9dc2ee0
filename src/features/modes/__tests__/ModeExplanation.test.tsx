import { render, screen } from '@testing-library/react-native';

import { createRange } from '@/domain/arrays';
import { getMode, MODES } from '@/domain/modes';
import { getReferenceIndex } from '@/domain/trials';
import { getStreamName } from '@/i18n/streamStrings';

import { getOrderDiagram } from '../explanation/orderDiagram';
import { ModeExplanation } from '../ModeExplanation';

const ORDER_RULES = ['position', 'position.crab'].flatMap((modeId) =>
  createRange(12).map((index) => ({ mode: getMode(modeId), n: index + 1 })),
);

async function renderExplanation(modeId: string, n = 2) {
  render(<ModeExplanation mode={getMode(modeId)} n={n} soundSetId="letters" />);
  // The icon font loads asynchronously.
  await screen.findAllByRole('heading');
}

test('links each trial in the order diagram to its reference trial, at every level', () => {
  for (const rule of ORDER_RULES) {
    const { slots, links } = getOrderDiagram(rule);

    expect(links.length).toBeGreaterThanOrEqual(2);
    expect(links.map(({ referenceSlot }) => slots[referenceSlot])).toEqual(
      links.map(({ currentSlot }) => getReferenceIndex(rule, slots[currentSlot]!)),
    );
  }
});

test('keeps the order diagram to at most 8 slots', () => {
  const slotCounts = ORDER_RULES.map((rule) => getOrderDiagram(rule).slots.length);

  expect(Math.max(...slotCounts)).toBe(8);
});

test('names the compared trials of a forward mode', async () => {
  await renderExplanation('classic', 12);

  expect(screen.getByText(/trial 13 with trial 1, trial 14 with trial 2/)).toBeOnTheScreen();
});

test('names the compared trials of a crab mode', async () => {
  await renderExplanation('preset.crab-back', 3);

  expect(screen.getByText(/trial 4 with trial 3, trial 5 with trial 2/)).toBeOnTheScreen();
});

test('explains the buttons of several objects once per kind', async () => {
  await renderExplanation('position-color.x3');

  expect(screen.getAllByText(/^(Position|Color) 1–3$/)).toHaveLength(2);
});

test('names every button of each single-object mode', async () => {
  for (const mode of MODES.filter(({ crab, objects }) => !crab && objects === 1)) {
    await renderExplanation(mode.id);

    for (const stream of mode.streams) {
      expect(screen.getByText(getStreamName(stream, mode))).toBeOnTheScreen();
    }
    screen.unmount();
  }
});
