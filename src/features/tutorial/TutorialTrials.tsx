import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { hasEnded, isPlaying, type SessionState } from '@/domain/sessionMachine';
import { tutorialStrings } from '@/i18n/tutorialStrings';
import { usePreferences } from '@/state/selectors';

import { HintBar } from './HintBar';
import { getHint } from './tutorialHints';
import type { TutorialStep } from './tutorialSteps';
import { SessionBoard } from '../session/SessionBoard';
import { useSessionRunner } from '../session/useSessionRunner';

interface TutorialTrialsProps {
  step: TutorialStep;
  onEnd: (state: SessionState) => void;
}

export function TutorialTrials({ step, onEnd }: TutorialTrialsProps): ReactElement {
  // The hints tell right from wrong, so the buttons do too, whatever the preference.
  const preferences = { ...usePreferences(), feedbackEnabled: true };
  const { state, store, dispatch } = useSessionRunner(() => step.plan, preferences);
  const reportEnd = useEffectEvent(() => onEnd(state));
  const isOver = hasEnded(state);
  useEffect(() => {
    if (isOver) reportEnd();
  }, [isOver]);

  const { title, instruction } = tutorialStrings.steps[step.id];
  return (
    <>
      {isPlaying(state) && (
        <View>
          <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
            {instruction}
          </Text>
        </View>
      )}
      <SessionBoard
        state={state}
        store={store}
        dispatch={dispatch}
        isFeedbackEnabled
        hint={<HintBar hint={getHint(state)} />}
      />
    </>
  );
}
