import type { IconName } from '@/components/Icon';
import { CLASSIC_MODE_ID, getMode } from '@/domain/modes';
import { DEFAULT_MODE_SETTINGS } from '@/domain/modeSettings';
import type { SessionPlan } from '@/domain/sessionMachine';
import { buildTrials, type Stimuli } from '@/domain/trials';
import type { tutorialStrings } from '@/i18n/tutorialStrings';

export interface TutorialStep {
  id: keyof typeof tutorialStrings.steps;
  icon: IconName;
  plan: SessionPlan;
}

/** Longer than in a session, because a newcomer also reads the hints. */
const DISPLAY_MS = 900;

function createPlan(modeId: string, n: number, stimuliByTrial: Stimuli[]): SessionPlan {
  const rule = { mode: getMode(modeId), n };
  const settings = { ...DEFAULT_MODE_SETTINGS, displayMs: DISPLAY_MS };
  return { ...rule, settings, trials: buildTrials(rule, stimuliByTrial) };
}

const DUAL_CLIP_INDICES = [1, 4, 6, 4, 0, 3, 0, 5, 0, 2];

/** No step ends on a target, since the hint for a miss needs a following trial. */
export const TUTORIAL_STEPS: readonly TutorialStep[] = [
  {
    id: 'position',
    icon: 'grid',
    plan: createPlan(
      'position',
      1,
      [0, 5, 5, 2, 7, 7, 3, 8, 8, 1].map((position) => ({ position })),
    ),
  },
  {
    id: 'audio',
    icon: 'volume-high',
    plan: createPlan(
      'audio',
      1,
      [3, 6, 1, 1, 4, 4, 0, 7, 7, 2].map((audio) => ({ audio })),
    ),
  },
  {
    id: 'both',
    icon: 'layers',
    plan: createPlan(
      CLASSIC_MODE_ID,
      2,
      [0, 5, 0, 7, 2, 7, 3, 8, 3, 1].map((position, index) => ({
        position,
        audio: DUAL_CLIP_INDICES[index],
      })),
    ),
  },
];
