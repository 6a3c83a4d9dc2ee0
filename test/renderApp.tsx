import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/state/contexts';

import { NOW_MS } from './builders';
import { createFakeServices, type FakeServices } from './fakeServices';
import { storeData, type StoredData } from './storedData';

/** Advances the fake timers, and lets promises and renders settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes over whatever `services.storage` holds. */
async function launchApp(services: FakeServices, url = '/') {
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // One pass each for start-up, the first route and its queries.
  for (let pass = 0; pass < 3; pass += 1) await advanceTime();
}

interface RenderOptions extends StoredData {
  url?: string;
  services?: Partial<FakeServices>;
  nowMs?: number;
}

/** Stores the data in real SQLite, launches the app at `nowMs` and returns its fake services. */
export async function renderApp({ url, nowMs = NOW_MS, ...options }: RenderOptions = {}) {
  jest.useFakeTimers({ now: nowMs });
  const services = createFakeServices(options.services);
  await storeData(services.storage.rawConnection, options);
  await launchApp(services, url);
  return services;
}

export async function restartApp(services: FakeServices, url?: string) {
  screen.unmount();
  await launchApp(services, url);
}

/** Presses the control with this accessible name, then lets its work settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
  await advanceTime();
}

export async function answerDialog(services: FakeServices, isConfirmed: boolean) {
  await act(async () => services.dialogs.answerConfirmation(isConfirmed));
  await advanceTime();
}

export async function setAppActive(services: FakeServices, isActive: boolean) {
  await act(async () => services.lifecycle.setActive(isActive));
  await advanceTime();
}
