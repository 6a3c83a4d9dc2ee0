import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MAX_CONTENT_WIDTH, SPACING } from '@/components/theme/metrics';
import { CLASSIC_MODE_ID, getMode } from '@/domain/modes';
import type { Profile } from '@/domain/profile';
import { sessionStrings } from '@/i18n/sessionStrings';
import { usePreferences } from '@/state/selectors';
import { useUpdatePreferences } from '@/state/useWriteAction';

import { ModeExplanation } from '../modes/ModeExplanation';

interface ExplanationGateProps {
  profile: Profile;
  /** Goes above the explanation. */
  header: ReactNode;
  children: ReactNode;
}

/** Explains a mode at its first start, then renders `children`. The tutorial explains classic. */
export function ExplanationGate({ profile, header, children }: ExplanationGateProps): ReactNode {
  const { modeId, currentN, settings } = profile;
  const { explainedModeIds } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  // Local state, so that a failed save of the preference cannot interrupt the session.
  const [isExplained, setIsExplained] = useState(
    modeId === CLASSIC_MODE_ID || explainedModeIds.includes(modeId),
  );
  if (isExplained) return children;

  function beginSession(): void {
    updatePreferences({ explainedModeIds: [...explainedModeIds, modeId] });
    setIsExplained(true);
  }

  return (
    <>
      {header}
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <ModeExplanation mode={getMode(modeId)} n={currentN} soundSetId={settings.soundSetId} />
        </ScrollView>
        <Button icon="play" label={sessionStrings.begin} onPress={beginSession} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
});
