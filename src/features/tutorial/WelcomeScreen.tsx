import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/components/theme/metrics';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useScreenNavigation } from '@/components/useScreenNavigation';
import { commonStrings } from '@/i18n/commonStrings';
import { tutorialStrings } from '@/i18n/tutorialStrings';

import { SkipButton } from './SkipButton';
import { useCreateDefaultProfile } from './useCreateDefaultProfile';
import { WelcomeExample } from './WelcomeExample';

/** Exists only without a profile, so the navigator opens Home as soon as Skip has stored one. */
export function WelcomeScreen(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const createDefaultProfile = useCreateDefaultProfile();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      header={<SkipButton onPress={createDefaultProfile} />}
      footer={<Button label={tutorialStrings.showMe} onPress={() => openScreen('/tutorial')} />}
    >
      <View style={styles.introduction}>
        <WelcomeExample />
        <View style={[styles.texts, !isShortWindow && styles.spacedTexts]}>
          <Text role="heading" variant={isShortWindow ? 'subtitle' : 'title'}>
            {tutorialStrings.welcomeTitle}
          </Text>
          <Text color="textSecondary">{tutorialStrings.welcomeMessage}</Text>
        </View>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {commonStrings.disclaimer}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  texts: { gap: SPACING.sm },
  spacedTexts: { marginTop: SPACING.xl },
});
