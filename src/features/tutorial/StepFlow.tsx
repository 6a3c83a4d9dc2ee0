import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { scoreSession, type OutcomeCounts, type SessionScore } from '@/domain/scoring';
import type { SessionState } from '@/domain/sessionMachine';
import { tutorialStrings } from '@/i18n/tutorialStrings';

import type { TutorialStep } from './tutorialSteps';
import { TutorialTrials } from './TutorialTrials';
import { SessionNotice } from '../session/SessionNotice';
import { VolumeGate } from '../session/VolumeGate';

type StepStatus = { name: 'intro' | 'trials' } | { name: 'summary'; score: SessionScore };

function describeScore({ perStream }: SessionScore): string {
  function sumCounts(countName: keyof OutcomeCounts): number {
    return perStream.reduce((sum, counts) => sum + counts[countName], 0);
  }
  const hitCount = sumCounts('hits');
  return tutorialStrings.summary(
    hitCount,
    hitCount + sumCounts('misses'),
    sumCounts('falseAlarms'),
  );
}

interface StepFlowProps {
  step: TutorialStep;
  continueLabel: string;
  onContinue: () => void;
}

/** One step: its introduction, its trials, then how they went. */
export function StepFlow({ step, continueLabel, onContinue }: StepFlowProps): ReactElement {
  const [status, setStatus] = useState<StepStatus>({ name: 'intro' });
  const startTrials = (): void => setStatus({ name: 'trials' });

  function endTrials(state: SessionState): void {
    const isFinished = state.phase.name === 'finished';
    setStatus(isFinished ? { name: 'summary', score: scoreSession(state) } : { name: 'intro' });
  }

  switch (status.name) {
    case 'intro': {
      const { introTitle, intro } = tutorialStrings.steps[step.id];
      return (
        <SessionNotice icon={step.icon} title={introTitle} message={intro}>
          <Button icon="play" label={tutorialStrings.tryIt} onPress={startTrials} />
        </SessionNotice>
      );
    }
    case 'trials':
      return (
        <VolumeGate mode={step.plan.mode}>
          <TutorialTrials step={step} onEnd={endTrials} />
        </VolumeGate>
      );
    case 'summary': {
      const isPerfect = status.score.overall === 1;
      return (
        <SessionNotice
          icon={isPerfect ? 'checkmark' : 'footsteps'}
          tone={isPerfect ? 'success' : 'primary'}
          title={isPerfect ? tutorialStrings.perfectTitle : tutorialStrings.imperfectTitle}
          message={describeScore(status.score)}
        >
          <Button variant="secondary" label={tutorialStrings.tryAgain} onPress={startTrials} />
          <Button label={continueLabel} onPress={onContinue} />
        </SessionNotice>
      );
    }
  }
}
