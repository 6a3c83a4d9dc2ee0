import { buildProfile, buildSessionResult, OTHER_PROFILE_ID } from '@test/builders';
import type { FakeServices } from '@test/fakeServices';
import { expectAtomicWrite } from '@test/faultInjection';
import { advanceTime, answerDialog, pressControl, renderApp, restartApp } from '@test/renderApp';
import type { StoredData } from '@test/storedData';
import { act, fireEvent, screen } from 'expo-router/testing-library';

const EVENING = buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' });
const OWN_SESSION = buildSessionResult();
const TWO_PROFILES = {
  isPremium: true,
  profiles: [buildProfile(), EVENING],
  sessions: [OWN_SESSION, ...[1, 2].map(() => buildSessionResult({ profile: EVENING }))],
};
const EVENING_ACTIVE = { preferences: { activeProfileId: EVENING.id } };

function renderProfiles(data: StoredData = {}) {
  return renderApp({ url: '/profiles', ...TWO_PROFILES, ...data });
}

function getProfileRow(name: string) {
  return screen.getByRole('radio', { name: new RegExp(`^${name},`) });
}

async function typeName(opener: string, name: string) {
  await pressControl(opener);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function deleteEvening(services: FakeServices, isConfirmed = true) {
  await pressControl('Edit Evening');
  await pressControl('Delete profile');
  await answerDialog(services, isConfirmed);
}

test('shows the mode, level and session count of a profile', async () => {
  await renderProfiles();

  expect(getProfileRow('Evening')).toHaveTextContent(/Classic · 2-back · 2 sessions/);
});

test('keeps a switch of profile after a restart', async () => {
  const services = await renderProfiles();

  await pressControl(/^Evening,/, 'radio');
  await restartApp(services, '/profiles');

  expect(getProfileRow('Evening')).toBeChecked();
});

describe('creating', () => {
  test('activates the new profile', async () => {
    await renderProfiles();

    await typeName('New profile', ' Quad ');
    await pressControl('Create');

    expect(getProfileRow('Quad')).toBeChecked();
  });

  test('adds one profile for a double tap', async () => {
    const { storage } = await renderProfiles();
    await typeName('New profile', 'Quad');
    storage.statements.length = 0;

    fireEvent.press(screen.getByRole('button', { name: 'Create' }));
    await pressControl('Create');

    expect(storage.statements.filter((text) => text.includes('INTO profiles'))).toHaveLength(1);
  });

  test('explains an invalid name beside the field', async () => {
    await renderProfiles();

    await typeName('New profile', 'EVENING');
    await pressControl('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('Another profile already has this name.');
  });

  test('keeps the typed name when the save fails', async () => {
    const { storage } = await renderProfiles();
    await typeName('New profile', 'Quad');
    storage.setFailure((statement) => statement === 'COMMIT');

    await pressControl('Create');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Quad');
  });

  test('is disabled at 10 profiles', async () => {
    const profiles = [...'abcdefghij'].map((name) => buildProfile({ id: name, name }));

    await renderProfiles({ profiles, sessions: [] });

    expect(screen.getByRole('button', { name: 'New profile' })).toBeDisabled();
  });

  test('opens Unlock for a free user', async () => {
    await renderApp({ url: '/profiles' });

    await pressControl('New profile');

    expect(screen).toHavePathname('/unlock');
  });

  test('adds no profile after a refund that arrives while the sheet is open', async () => {
    const { billing, storage } = await renderProfiles();
    await typeName('New profile', 'Quad');
    await act(async () => billing.refundPurchase());
    await advanceTime();

    await pressControl('Create');

    expect(await storage.countRows('profiles')).toBe(2);
  });
});

describe('renaming', () => {
  test('can change only the case of a name', async () => {
    await renderProfiles();

    await typeName('Edit Evening', 'EVENING');
    await pressControl('Save');

    expect(getProfileRow('EVENING')).toHaveTextContent(/2 sessions/);
  });

  test('closes without a question when nothing was typed', async () => {
    await renderProfiles();
    await pressControl('Edit Evening');

    await pressControl('Cancel');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('keeps the typed name when the user declines to discard it', async () => {
    const services = await renderProfiles();
    await typeName('Edit Evening', 'Night');

    await pressControl('Cancel');
    await answerDialog(services, false);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');
  });

  test('keeps the old name when the user discards the typed one', async () => {
    const services = await renderProfiles();
    await typeName('Edit Evening', 'Night');

    await pressControl('Cancel');
    await answerDialog(services, true);

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(getProfileRow('Evening')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('asks with the session count', async () => {
    const { dialogs } = await renderProfiles();

    await pressControl('Edit Evening');
    await pressControl('Delete profile');

    expect(dialogs.getOpenConfirmation()?.message).toMatch('2 sessions will be deleted');
  });

  test('keeps the profile when the user cancels', async () => {
    const services = await renderProfiles();

    await deleteEvening(services, false);

    expect(await services.storage.countRows('profiles')).toBe(2);
  });

  test("leaves only the other profile's session and trial rows", async () => {
    const services = await renderProfiles();

    await deleteEvening(services);

    expect(await services.storage.countRows('sessions')).toBe(1);
    expect(await services.storage.countRows('trials')).toBe(OWN_SESSION.trials.length);
  });

  test('activates another profile in place of the active one', async () => {
    const services = await renderProfiles(EVENING_ACTIVE);

    await deleteEvening(services);

    expect(getProfileRow('Me')).toBeChecked();
  });

  test('keeps the active profile when another one is deleted', async () => {
    const services = await renderProfiles({
      profiles: [...TWO_PROFILES.profiles, buildProfile({ id: 'third', name: 'Quad' })],
      preferences: { activeProfileId: 'third' },
    });

    await deleteEvening(services);

    expect(getProfileRow('Quad')).toBeChecked();
  });

  test('is not offered for the last profile', async () => {
    await renderApp({ url: '/profiles' });

    await pressControl('Edit Me');

    expect(screen.queryByRole('button', { name: /Delete profile/ })).toBeNull();
  });

  test('is atomic and reports a failure, whichever statement fails', async () => {
    await expectAtomicWrite(async () => {
      const services = await renderProfiles(EVENING_ACTIVE);
      async function runWrite() {
        await deleteEvening(services);
        const isFailureReported = screen.queryByText(/Couldn’t delete this profile/) !== null;
        screen.unmount();
        return isFailureReported;
      }
      return { storage: services.storage, runWrite };
    });
  });
});

describe('without premium', () => {
  test('keeps the active profile usable', async () => {
    await renderProfiles({ isPremium: false, ...EVENING_ACTIVE });

    expect(getProfileRow('Evening')).toBeChecked();
    expect(getProfileRow('Evening')).not.toHaveTextContent(/Premium/);
  });

  test('opens Unlock from another profile', async () => {
    await renderProfiles({ isPremium: false, ...EVENING_ACTIVE });

    await pressControl(/^Me,.*Premium$/, 'radio');

    expect(screen).toHavePathname('/unlock');
  });
});
