import { router } from 'expo-router';
import { act, fireEvent, screen, within, type renderRouter } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import type { FakeServices } from '../fakeServices';
import { advanceTime, setAppActive } from '../renderApp';

export type Control = ReturnType<typeof screen.getByRole>;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

/** One pass each for an action's write, its navigation and the next screen's queries. */
export async function settleApp() {
  for (let pass = 0; pass < 3; pass += 1) await advanceTime();
}

export async function openRoute(url: string) {
  await act(async () => router.navigate(url));
  await settleApp();
}

/** Delivers both presses before React renders, as a busy JavaScript thread does. */
export async function pressTwice(control: Control) {
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Skips hidden subtrees, such as covered screens. The library's queries visit them, which is slow. */
function getVisibleElements(element: Control): Control[] {
  if (element.props['aria-hidden']) return [];
  const children = element.children.filter((child) => typeof child !== 'string');
  return [element, ...children.flatMap(getVisibleElements)];
}

export function queryOpenSheet() {
  return getVisibleElements(screen.root).findLast(({ type }) => type === Modal);
}

/** The visible host elements. An open sheet covers the screen, so then only its own count. */
export function getReachableElements() {
  const elements = getVisibleElements(queryOpenSheet() ?? screen.root);
  return elements.filter(({ type }) => typeof type === 'string');
}

export function queryEnabledControls() {
  return getReachableElements().filter(
    ({ props: { role, accessibilityState } }) =>
      CONTROL_ROLES.includes(role) && !accessibilityState?.disabled && !accessibilityState?.busy,
  );
}

export function queryEnabledControl(labelPattern: RegExp) {
  return queryEnabledControls().find((control) => labelPattern.test(getControlLabel(control)));
}

/** True from the countdown of a session or a tutorial step until it pauses or ends. */
export function isStageShown() {
  return getReachableElements().some(({ props }) => props.testID === 'stage');
}

export function getControlLabel(control: Control): string {
  return (
    control.props['aria-label'] ??
    control.props.accessibilityLabel ??
    String(within(control).queryAllByText(/./)[0]?.props.children)
  );
}

/** `renderRouter` adds the router's getters to `screen`, whose type does not declare them. */
function getRenderResult() {
  return screen as ReturnType<typeof renderRouter>;
}

export function getPathname() {
  return getRenderResult().getPathname();
}

/** The names of the route files on the stack, from the bottom to the focused one. */
export function getRouteStack() {
  const [rootRoute] = getRenderResult().getRouterState().routes;
  return (rootRoute.state?.routes ?? [rootRoute]).map(({ name }) => name);
}

/** The system suspends timers in the background, so only the wall clock advances. */
export async function waitInBackground(services: FakeServices, durationMs: number) {
  await setAppActive(services, false);
  jest.setSystemTime(Date.now() + durationMs);
  await setAppActive(services, true);
  await settleApp();
}
