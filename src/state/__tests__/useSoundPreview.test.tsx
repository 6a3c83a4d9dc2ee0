import { createFakeLifecycle } from '@test/fakes/lifecycle.fake';
import { createFakeSoundPlayer } from '@test/fakes/soundPlayer.fake';
import { act, renderHook } from '@testing-library/react-native';

import { commonStrings } from '@/i18n/commonStrings';

import { AppStoresContext } from '../contexts';
import { createToastStore } from '../toastStore';
import { useSoundPreview } from '../useSoundPreview';

const CLIP_SPACING_MS = 1100;
const CLIPS = [0, 1].map((clipIndex) => ({ soundSetId: 'piano', clipIndex }));

let soundPlayer;
let lifecycle;
let toastStore;
let hook;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const playClips = (clips = CLIPS) => act(async () => hook.result.current.playClips(clips, 0.5));

beforeEach(() => {
  jest.useFakeTimers();
  soundPlayer = createFakeSoundPlayer();
  lifecycle = createFakeLifecycle();
  toastStore = createToastStore();
  const stores = { services: { soundPlayer, lifecycle }, toastStore };
  hook = renderHook(useSoundPreview, {
    wrapper: ({ children }) => <AppStoresContext value={stores}>{children}</AppStoresContext>,
  });
});

test('plays the clips in order at the given volume', async () => {
  await playClips();
  await advanceTime(CLIP_SPACING_MS);

  expect(soundPlayer.playbacks).toEqual(CLIPS.map((clip) => ({ ...clip, volume: 0.5 })));
});

test('reports the playing sound set until the last clip ends', async () => {
  await playClips();
  expect(hook.result.current.playingSoundSetId).toBe('piano');

  await advanceTime(2 * CLIP_SPACING_MS);
  expect(hook.result.current.playingSoundSetId).toBeNull();
});

test('replaces a running preview', async () => {
  await playClips();

  await playClips([{ soundSetId: 'morse', clipIndex: 0 }]);
  await advanceTime(2 * CLIP_SPACING_MS);

  expect(soundPlayer.playbacks.map(({ soundSetId }) => soundSetId)).toEqual(['piano', 'morse']);
});

test.each([
  ['after the last clip', () => advanceTime(2 * CLIP_SPACING_MS)],
  ['on stopPreview', () => act(async () => hook.result.current.stopPreview())],
  ['in the background', () => act(async () => lifecycle.setActive(false))],
  ['on a playback error', () => act(async () => soundPlayer.emitPlaybackError())],
  ['on unmount', () => hook.unmount()],
])('releases the clips %s', async (_title, endPreview) => {
  await playClips();

  await endPreview();

  expect(soundPlayer.loadedClipCount).toBe(0);
});

test('releases clips that load after unmount, without playing them', async () => {
  act(() => hook.result.current.playClips(CLIPS, 0.5));

  hook.unmount();
  await advanceTime(0);

  expect(soundPlayer).toMatchObject({ loadedClipCount: 0, playbacks: [] });
});

test('shows a toast when the clips fail to load', async () => {
  soundPlayer.shouldFailLoad = true;

  await playClips();

  expect(toastStore.getState().toast.message).toBe(commonStrings.soundFailed);
});
