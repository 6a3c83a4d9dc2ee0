import { screen } from 'expo-router/testing-library';

import { buildProfile, buildSessionResult, getTimeDaysAgo, OTHER_PROFILE_ID } from '../builders';
import { openRoute } from '../navigateRoutes';
import { answerDialog, pressControl, renderApp } from '../renderApp';

/** Exports "Evening" with its 3 sessions, deletes it and merges the file. */
async function exportDeleteAndImport() {
  const profile = buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' });
  const services = await renderApp({
    url: '/settings/backup',
    isPremium: true,
    profiles: [buildProfile(), profile],
    sessions: [2, 1, 0].map((dayCount) =>
      buildSessionResult({ profile, startTimeMs: getTimeDaysAgo(dayCount) }),
    ),
    preferences: { activeProfileId: profile.id },
  });
  await pressControl('This profile, Evening · 3 sessions');

  await openRoute('/profiles');
  await pressControl('Edit Evening');
  await pressControl('Delete profile');
  await answerDialog(services, true);
  expect(await services.storage.countRows('sessions')).toBe(0);
  await pressControl('Close');

  services.fileTransfer.setFileChoice({ content: services.fileTransfer.sharedFiles[0].text });
  await pressControl(/^Choose a file/);
  await pressControl('Merge');
  return services;
}

it('acceptance check 9: a deleted profile returns from its export with 3 sessions', async () => {
  await exportDeleteAndImport();

  await openRoute('/profiles');

  expect(screen.getByRole('radio', { name: /^Evening,/ })).toHaveTextContent(/3 sessions/);
});

it('acceptance check 9: a second import adds none', async () => {
  const { storage } = await exportDeleteAndImport();

  await pressControl(/^Choose a file/);

  expect(screen.getByRole('heading', { name: 'Nothing new' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Already here: 3')).toBeOnTheScreen();
  expect(await storage.countRows('sessions')).toBe(3);
});
