import type { Confirmation } from '@/services/dialogs/dialogs';

/** A dialog stays open until the test answers it. Like the device adapter, it opens one at a time. */
export function createFakeDialogs() {
  let openDialog: { confirmation: Confirmation; resolve: (answer: boolean) => void } | null = null;
  return {
    requestConfirmation: (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => {
        if (openDialog) resolve(false);
        else openDialog = { confirmation, resolve };
      }),
    getOpenConfirmation: () => openDialog?.confirmation ?? null,
    answerConfirmation(isConfirmed: boolean) {
      if (!openDialog) throw new Error('No confirmation dialog is open');
      openDialog.resolve(isConfirmed);
      openDialog = null;
    },
  };
}
