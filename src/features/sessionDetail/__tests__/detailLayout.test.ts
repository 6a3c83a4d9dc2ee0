import { getLogLayout, getStatisticsLayout } from '../detailLayout';

/** The width inside a card on a 390 pt phone. */
const CARD_WIDTH = 326;

test('puts a badge beside a letter', () => {
  expect(getLogLayout(CARD_WIDTH, ['position', 'audio'], 'letters').isStacked).toBe(false);
});

test('puts every badge below its stimulus when the longest clip label leaves no room', () => {
  expect(getLogLayout(CARD_WIDTH, ['position', 'audio'], 'drums').isStacked).toBe(true);
});

test('puts every badge below its stimulus when an equation leaves no room', () => {
  expect(getLogLayout(CARD_WIDTH, ['position', 'arithmetic'], 'letters').isStacked).toBe(true);
});

test('wraps the cells of a trial so that an equation stays on one line', () => {
  const layout = getLogLayout(CARD_WIDTH, ['position', 'color', 'arithmetic'], 'letters');

  expect(layout).toMatchObject({ columnCount: 2, isTable: false });
});

test.each([
  { cardWidth: CARD_WIDTH, streamCount: 3, expected: 'columns' },
  { cardWidth: CARD_WIDTH, streamCount: 4, expected: 'rows' },
  { cardWidth: CARD_WIDTH / 2, streamCount: 2, expected: 'tables' },
])(
  'lays out the statistics of $streamCount streams in $cardWidth pt as $expected',
  ({ cardWidth, streamCount, expected }) => {
    expect(getStatisticsLayout(cardWidth, streamCount)).toBe(expected);
  },
);
