import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import { createDeviceSoundPlayer, LOAD_TIMEOUT_MS } from '../deviceSoundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CLIPS = [0, 1].map((clipIndex) => ({ soundSetId: 'letters', clipIndex }));

function createNativePlayer(isLoaded: boolean) {
  let listeners: ((status: Partial<AudioStatus>) => void)[] = [];
  const calls: string[] = [];
  return {
    isLoaded,
    volume: 1,
    calls,
    play: () => void calls.push('play'),
    pause: () => void calls.push('pause'),
    seekTo: async (seconds: number) => void calls.push(`seekTo ${seconds}`),
    remove: () => void calls.push('remove'),
    release: () => void calls.push('release'),
    addListener: (_name: string, listener: (typeof listeners)[number]) => listeners.push(listener),
    removeAllListeners: () => (listeners = []),
    emitStatus: (status: Partial<AudioStatus>) => listeners.forEach((listener) => listener(status)),
  };
}

async function startLoading({ isLoaded = false, clips = CLIPS } = {}) {
  const players: ReturnType<typeof createNativePlayer>[] = [];
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    players.push(createNativePlayer(isLoaded));
    return players.at(-1) as unknown as AudioPlayer;
  });
  const onPlaybackError = jest.fn();
  const loading = createDeviceSoundPlayer().loadClips(clips, onPlaybackError);
  await jest.advanceTimersByTimeAsync(0);
  return { players, loading, onPlaybackError };
}

async function loadClipBank() {
  const { loading, ...rest } = await startLoading({ isLoaded: true });
  return { clipBank: await loading, ...rest };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('plays in silent mode, mixes with other audio and stops in the background', async () => {
  await loadClipBank();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
});

test('keeps the iOS audio session active between clips', async () => {
  await loadClipBank();

  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]).toEqual({
    keepAudioSessionActive: true,
  });
});

test('creates one player for a clip that is listed twice', async () => {
  const { players } = await startLoading({ isLoaded: true, clips: [...CLIPS, ...CLIPS] });

  expect(players).toHaveLength(2);
});

test('resolves only when the last clip has loaded', async () => {
  const { players, loading } = await startLoading();
  const onLoaded = jest.fn();
  loading.then(onLoaded);

  players[0].emitStatus({ isLoaded: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(onLoaded).not.toHaveBeenCalled();

  players[1].emitStatus({ isLoaded: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(onLoaded).toHaveBeenCalled();
});

test('leaves no timer after loading', async () => {
  await loadClipBank();

  expect(jest.getTimerCount()).toBe(0);
});

test('rejects and frees every player when a clip fails to load', async () => {
  const { players, loading } = await startLoading();

  players[1].emitStatus({ error: 'Source error' });

  await expect(loading).rejects.toThrow('Source error');
  expect(players.map(({ calls }) => calls.join())).toEqual(['remove,release', 'remove,release']);
});

test('rejects when loading exceeds the timeout', async () => {
  const { loading } = await startLoading();

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  await expect(loading).rejects.toThrow('did not load within 10000 ms');
});

test('only sets the volume and plays at an onset', async () => {
  const { clipBank, players } = await loadClipBank();

  clipBank.play(CLIPS[1], 0.4);

  expect(players[1]).toMatchObject({ volume: 0.4, calls: ['play'] });
});

test('warms up by playing every clip at volume 0', async () => {
  const { clipBank, players } = await loadClipBank();

  clipBank.warmUp();

  expect(players).toMatchObject(CLIPS.map(() => ({ volume: 0, calls: ['play'] })));
});

test('pauses before it rewinds a finished clip', async () => {
  const { players } = await loadClipBank();

  players[0].emitStatus({ didJustFinish: true });

  expect(players[0].calls).toEqual(['pause', 'seekTo 0']);
});

test('reports an exception from the native player instead of throwing', async () => {
  const { clipBank, players, onPlaybackError } = await loadClipBank();
  const error = new Error('Session activation failed');
  players[0].play = () => {
    throw error;
  };

  clipBank.play(CLIPS[0], 1);

  expect(onPlaybackError).toHaveBeenCalledWith(error);
});

test('reports an error status during playback', async () => {
  const { players, onPlaybackError } = await loadClipBank();

  players[0].emitStatus({ error: 'Decoder failed' });

  expect(onPlaybackError).toHaveBeenCalledWith(new Error('Decoder failed'));
});

test('removes and releases each player once, and ignores its later events', async () => {
  const { clipBank, players } = await loadClipBank();

  clipBank.release();
  clipBank.release();
  players[0].emitStatus({ didJustFinish: true });

  expect(players[0].calls).toEqual(['remove', 'release']);
});
