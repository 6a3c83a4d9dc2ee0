import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Covers the current screen with `href`, as a link would. */
export async function openRoute(href: string) {
  act(() => router.push(href));
  await advanceTime();
}

/** The action that Android's back button and the iOS swipe dispatch. */
export async function goBack() {
  act(() => router.back());
  await advanceTime();
}
