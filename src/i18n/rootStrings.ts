export const rootStrings = {
  openFailedTitle: 'Couldn’t open your data',
  openFailedMessage: 'Nothing was deleted. Check that your device has free space, then try again.',
  newerDataTitle: 'Update Backspan',
  newerDataMessage:
    'Your data was saved by a newer version of Backspan. Update the app to open it. Nothing was deleted.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your finished sessions are saved. Try again to carry on.',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This link doesn’t lead anywhere in Backspan.',
  goHome: 'Go to Home',
} as const;
