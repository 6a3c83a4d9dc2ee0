import { findMistakePattern, getMistakeModality, type Majority } from '@/domain/mistakePattern';
import { findMistakes, type Mistake, type MistakeType } from '@/domain/mistakes';
import type { Modality } from '@/domain/modality';
import { getTrialSequence, type SessionRecord } from '@/domain/session';

import { formatCount } from './format';

type Noun = readonly [singular: string, plural: string];

const TYPE_NOUNS: Record<MistakeType, Noun> = {
  miss: ['missed match', 'missed matches'],
  falseAlarm: ['false alarm', 'false alarms'],
  wrongAnswer: ['wrong answer', 'wrong answers'],
  blankAnswer: ['blank answer', 'blank answers'],
};

const MODALITY_NAMES: Record<Modality, string> = {
  position: 'position',
  color: 'color',
  image: 'image',
  shape: 'shape',
  symbol: 'symbol',
  audio: 'sound',
};

function getNoun(type: MistakeType, modality: Modality | null): Noun {
  const [singular, plural] = TYPE_NOUNS[type];
  if (modality === null) return [singular, plural];
  const name = MODALITY_NAMES[modality];
  if (type === 'miss') return [`missed ${name}`, `missed ${name}s`];
  return [`${singular} on ${name}`, `${plural} on ${name}`];
}

/** "Both", "All 4", "3 of 5" */
function formatMajority({ count, totalCount }: Majority): string {
  if (count < totalCount) return `${count} of ${totalCount}`;
  return count === 2 ? 'Both' : `All ${count}`;
}

function describeSingleMistake(mistake: Mistake): string {
  const [singular] = getNoun(mistake.type, getMistakeModality(mistake));
  const lureNote = mistake.lureIndex === null ? '' : ', was one step off';
  return `One ${singular}, at trial ${mistake.trialIndex + 1}${lureNote}`;
}

/** One line on the session's main error pattern, without a final period. */
export function summarizeMistakes(record: SessionRecord): string {
  const pattern = findMistakePattern(findMistakes(getTrialSequence(record)));
  switch (pattern.kind) {
    case 'none':
      return 'No mistakes in this session';
    case 'single':
      return describeSingleMistake(pattern.mistake);
    case 'lures': {
      const [, plural] = TYPE_NOUNS[pattern.type];
      return `${formatMajority(pattern)} ${plural} were one step off`;
    }
    case 'majority': {
      const [, plural] = getNoun(pattern.type, pattern.modality);
      return `${formatMajority(pattern)} mistakes were ${plural}`;
    }
    case 'mixed': {
      const parts = pattern.typeCounts.map(({ type, count }) =>
        formatCount(count, ...TYPE_NOUNS[type]),
      );
      return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
    }
  }
}
