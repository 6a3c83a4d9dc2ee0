import { MISTAKE_TYPES, type Mistake, type MistakeType } from './mistakes';
import { STREAM_MODALITIES, type Modality } from './modality';

/** `count` of `totalCount` mistakes. Always at least two, and more than half. */
export interface Majority {
  count: number;
  totalCount: number;
}

export type MistakePattern =
  | { kind: 'none' }
  | { kind: 'single'; mistake: Mistake }
  /** Most mistakes of the most frequent type were lures. */
  | ({ kind: 'lures'; type: MistakeType } & Majority)
  /** Most mistakes have this type and, unless it is null, this modality. */
  | ({ kind: 'majority'; type: MistakeType; modality: Modality | null } & Majority)
  | { kind: 'mixed'; typeCounts: { type: MistakeType; count: number }[] };

export function getMistakeModality({ stream }: Mistake): Modality | null {
  return stream === 'arithmetic' ? null : STREAM_MODALITIES[stream];
}

function getMajority(subset: readonly Mistake[], all: readonly Mistake[]): Majority | null {
  const isMajority = subset.length >= 2 && subset.length * 2 > all.length;
  return isMajority ? { count: subset.length, totalCount: all.length } : null;
}

/** The most specific statement that holds for most of `mistakes`. */
export function findMistakePattern(mistakes: readonly Mistake[]): MistakePattern {
  const [firstMistake] = mistakes;
  if (!firstMistake) return { kind: 'none' };
  if (mistakes.length === 1) return { kind: 'single', mistake: firstMistake };

  const groups = MISTAKE_TYPES.map((type) => ({
    type,
    members: mistakes.filter((mistake) => mistake.type === type),
  })).filter(({ members }) => members.length > 0);
  const { type, members } = groups.reduce((largest, group) =>
    group.members.length > largest.members.length ? group : largest,
  );

  const lures = members.filter(({ lureIndex }) => lureIndex !== null);
  const lureMajority = getMajority(lures, members);
  if (lureMajority) return { kind: 'lures', type, ...lureMajority };

  for (const modality of new Set(members.map(getMistakeModality))) {
    const subset = members.filter((mistake) => getMistakeModality(mistake) === modality);
    const modalityMajority = getMajority(subset, mistakes);
    if (modalityMajority) return { kind: 'majority', type, modality, ...modalityMajority };
  }

  const typeMajority = getMajority(members, mistakes);
  if (typeMajority) return { kind: 'majority', type, modality: null, ...typeMajority };

  const typeCounts = groups.map((group) => ({ type: group.type, count: group.members.length }));
  return { kind: 'mixed', typeCounts };
}
