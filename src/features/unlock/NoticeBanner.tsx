import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/theme/palette';
import { unlockStrings } from '@/i18n/unlockStrings';

import type { UnlockNotice } from './unlockNotice';

const APPEARANCES: Record<UnlockNotice, { tone: Tone; icon: IconName }> = {
  purchased: { tone: 'success', icon: 'checkmark-circle' },
  restored: { tone: 'success', icon: 'checkmark-circle' },
  alreadyOwned: { tone: 'success', icon: 'checkmark-circle' },
  pending: { tone: 'warning', icon: 'hourglass' },
  nothingToRestore: { tone: 'primary', icon: 'information-circle' },
  error: { tone: 'danger', icon: 'cloud-offline' },
  timeout: { tone: 'danger', icon: 'time' },
  saveFailed: { tone: 'danger', icon: 'alert-circle' },
};

export function NoticeBanner({ notice }: { notice: UnlockNotice }): ReactElement {
  const { title, message } = unlockStrings.notices[notice];
  // VoiceOver has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return <Banner {...APPEARANCES[notice]} title={title} message={message} />;
}
