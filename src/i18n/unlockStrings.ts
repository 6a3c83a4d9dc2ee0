const STORE_UNAVAILABLE = 'Store unavailable, try later.';

export const unlockStrings = {
  title: 'Backspan Premium',
  tagline: 'Pay once. No\u00a0subscription.',
  unlockedTagline: 'Yours to keep.',
  features: {
    workshop: {
      title: 'The whole workshop',
      subtitle: (variantCount: number, presetCount: number) =>
        `${variantCount} variants and ${presetCount} presets`,
    },
    sounds: { title: 'Seven sound sets', subtitle: 'Piano, Morse, phonetic and more' },
    grids: { title: 'Larger grids', subtitle: '4×4 and 5×5' },
    profiles: {
      title: (profileCount: number) => `Up to ${profileCount} profiles`,
      subtitle: 'Each with its own level and history',
    },
    backup: { title: 'Export and import', subtitle: 'Move your history between devices' },
  },
  loadingPrice: 'Getting the price…',
  buy: (price: string) => `Buy for ${price}`,
  buying: 'Waiting for the store…',
  restore: 'Restore purchase',
  restoring: 'Restoring…',
  tryAgain: 'Try again',
  finishUnlocking: 'Finish unlocking',
  done: 'Done',
  notices: {
    purchased: { title: 'Premium is unlocked', message: 'Thank you for supporting Backspan.' },
    restored: { title: 'Purchase restored', message: 'Premium is unlocked on this device.' },
    alreadyOwned: { title: 'You already own Premium', message: 'You weren’t charged again.' },
    pending: {
      title: 'Waiting for approval',
      message: 'Premium unlocks by itself once the payment goes through.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Check that you’re signed in to the store account you bought Premium with.',
    },
    error: { title: STORE_UNAVAILABLE, message: 'Check your connection. Nothing has changed.' },
    timeout: {
      title: STORE_UNAVAILABLE,
      message: 'It took too long to answer. If you paid, Premium unlocks by itself.',
    },
    saveFailed: {
      title: 'Couldn’t save your purchase',
      message: 'You won’t pay again. Free up some space, then finish unlocking.',
    },
  },
} as const;
