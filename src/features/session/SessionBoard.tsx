import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isPlaying, type PauseReason, type SessionState } from '@/domain/sessionMachine';
import { sessionStrings } from '@/i18n/sessionStrings';
import type { KeyPress } from '@/services/keyboard/keyboard';
import { useServices } from '@/state/contexts';

import { SessionNotice } from './SessionNotice';
import { getShortcutAction, isTypingKey } from './shortcuts';
import { TrialLayout, type TrialLayoutProps } from './TrialLayout';
import { RunnerStoreContext } from './useLiveSessionState';

const PAUSE_ICONS: Record<PauseReason, IconName> = {
  user: 'pause',
  background: 'pause',
  stall: 'hourglass',
  soundFailure: 'volume-mute',
};

/** A component, because the hook holds the screen on until it unmounts. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function PauseNotice({
  reason,
  onResume,
}: {
  reason: PauseReason;
  onResume: () => void;
}): ReactElement {
  const isKeyboardInUse = useStore(useServices().keyboard.isInUseStore);
  return (
    <SessionNotice
      icon={PAUSE_ICONS[reason]}
      tone={reason === 'soundFailure' ? 'warning' : 'primary'}
      {...sessionStrings.paused[reason]}
    >
      {isKeyboardInUse && (
        <Text variant="caption" color="textSecondary" align="center">
          {sessionStrings.spaceHint}
        </Text>
      )}
      <Button icon="play" label={sessionStrings.resume} onPress={onResume} />
    </SessionNotice>
  );
}

interface SessionBoardProps extends TrialLayoutProps {
  store: StoreApi<SessionState>;
}

/** Everything below the header of a session or a tutorial step. */
export function SessionBoard({ store, ...props }: SessionBoardProps): ReactElement {
  const { state, dispatch } = props;
  const { KeyListener, isInUseStore } = useServices().keyboard;

  function applyShortcut({ code, isRepeat, hasModifier }: KeyPress): void {
    if (isRepeat || hasModifier) return;
    const action = getShortcutAction(store.getState(), code);
    if (action) dispatch(action);
    if (isTypingKey(code)) isInUseStore.setState(true);
  }

  return (
    <RunnerStoreContext value={store}>
      <KeyListener onKeyPress={applyShortcut} />
      {isPlaying(state) && <KeepAwake />}
      {isPlaying(state) && <TrialLayout {...props} />}
      {state.phase.name === 'paused' && (
        <PauseNotice reason={state.phase.reason} onResume={() => dispatch({ type: 'resume' })} />
      )}
    </RunnerStoreContext>
  );
}
