import { useEffect, useState, type ReactElement } from 'react';

import { useScreenNavigation } from '@/components/useScreenNavigation';
import { getElement } from '@/domain/arrays';
import { tutorialStrings } from '@/i18n/tutorialStrings';
import { useProfiles } from '@/state/selectors';

import { StepFlow } from './StepFlow';
import { TutorialHeader } from './TutorialHeader';
import { TUTORIAL_STEPS } from './tutorialSteps';
import { useCreateDefaultProfile } from './useCreateDefaultProfile';
import { SessionBackdrop } from '../session/SessionBackdrop';

export function TutorialScreen(): ReactElement {
  const { closeScreen, replaceScreen } = useScreenNavigation();
  const createDefaultProfile = useCreateDefaultProfile();
  const hasProfile = useProfiles().length > 0;
  const [isReplay] = useState(hasProfile);
  const [stepIndex, setStepIndex] = useState(0);

  // Home is a route only once a profile exists.
  useEffect(() => {
    if (hasProfile && !isReplay) replaceScreen('/');
  }, [hasProfile, isReplay, replaceScreen]);

  const leaveTutorial = isReplay ? closeScreen : createDefaultProfile;
  const leaveLabel = isReplay ? tutorialStrings.done : tutorialStrings.startTraining;
  const isLastStep = stepIndex === TUTORIAL_STEPS.length - 1;
  return (
    <SessionBackdrop>
      <TutorialHeader stepIndex={stepIndex} onSkip={leaveTutorial} />
      <StepFlow
        key={stepIndex}
        step={getElement(TUTORIAL_STEPS, stepIndex)}
        continueLabel={isLastStep ? leaveLabel : tutorialStrings.nextStep}
        onContinue={isLastStep ? leaveTutorial : () => setStepIndex(stepIndex + 1)}
      />
    </SessionBackdrop>
  );
}
