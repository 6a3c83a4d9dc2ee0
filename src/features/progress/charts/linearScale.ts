export type Scale = (input: number) => number;

type Extent = readonly [start: number, end: number];

/** Maps `domain` onto `range`. d3-scale and d3-shape would add 0.2 MB of bytecode for this. */
export function createLinearScale(domain: Extent, range: Extent): Scale {
  const [domainStart, domainEnd] = domain;
  const [rangeStart, rangeEnd] = range;
  const slope = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (input) => rangeStart + (input - domainStart) * slope;
}
