import { useState, type ReactElement, type ReactNode } from 'react';

import { ButtonPair } from '@/components/ButtonPair';
import { Sheet } from '@/components/Sheet';
import type { Profile } from '@/domain/profile';
import { commonStrings } from '@/i18n/commonStrings';
import { profileStrings } from '@/i18n/profileStrings';
import { useServices } from '@/state/contexts';
import { useProfiles } from '@/state/selectors';
import { useWriteAction } from '@/state/useWriteAction';

import { NameField } from './NameField';
import { parseProfileName } from './profileName';

interface NameSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  /** The profile to rename. Absent for a new one. */
  profile?: Profile;
  /** The sheet closes when this resolves, and keeps the typed name when it rejects. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function NameSheet({
  title,
  subtitle,
  submitLabel,
  profile,
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const { dialogs } = useServices();
  const { isWriting, runWrite } = useWriteAction();
  const otherProfiles = useProfiles().filter(({ id }) => id !== profile?.id);
  const initialName = profile?.name ?? '';
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function submitName(): void {
    const result = parseProfileName(text, otherProfiles);
    setErrorMessage(result.isValid ? null : profileStrings.nameErrors[result.error]);
    if (!result.isValid) return;
    runWrite(() =>
      onSubmit(result.name).then(onClose, () => setErrorMessage(commonStrings.saveFailed)),
    );
  }

  async function requestClose(): Promise<void> {
    if (isWriting) return;
    const canClose =
      text.trim() === initialName ||
      (await dialogs.requestConfirmation({
        title: profileStrings.discardTitle,
        message: profileStrings.discardMessage,
        confirmLabel: profileStrings.discard,
        cancelLabel: profileStrings.keepEditing,
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      footer={
        <ButtonPair
          secondary={{ label: commonStrings.cancel, onPress: () => void requestClose() }}
          primary={{ label: submitLabel, isBusy: isWriting, onPress: submitName }}
        />
      }
    >
      <NameField
        text={text}
        errorMessage={errorMessage}
        autoFocus={!profile}
        onChangeText={changeText}
        onSubmit={submitName}
      />
      {children}
    </Sheet>
  );
}
