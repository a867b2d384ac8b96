import { NativeModules, Platform } from 'react-native';
import type * as PlayerModule from '@services/native/soundPlayer';

type LoadCallback = (error: object | null) => void;

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getDirectories: () => ({ MainBundlePath: '/Sennight.app' }),
  setCategory: jest.fn(),
  prepare: jest.fn<undefined, [string, number, object, LoadCallback]>(),
  play: jest.fn<undefined, [number, (isSuccess: boolean) => void]>(),
  release: jest.fn<undefined, [number]>(),
};
NativeModules.RNSound = nativeModule;
const { createSoundPlayer } = jest.requireActual<typeof PlayerModule>(
  '@services/native/soundPlayer',
);

function completeLoadsWith(error: object | null) {
  nativeModule.prepare.mockImplementation((_path, _key, _options, callback) => {
    setImmediate(callback, error);
  });
}

const getPlayerKey = (loadIndex: number) => nativeModule.prepare.mock.calls[loadIndex]?.[1];

beforeEach(() => {
  jest.clearAllMocks();
  completeLoadsWith(null);
});

test('plays the bundled file', async () => {
  await createSoundPlayer().playSound('bell');
  const expectedPath = Platform.select({ android: 'bell', default: '/Sennight.app/bell.wav' });
  expect(nativeModule.prepare.mock.lastCall?.[0]).toBe(expectedPath);
  expect(nativeModule.play).toHaveBeenCalledTimes(1);
});

test('releases the current player when another sound starts', async () => {
  const player = createSoundPlayer();
  await player.playSound('bell');
  await player.playSound('harp');
  expect(nativeModule.release.mock.calls).toEqual([[getPlayerKey(0)]]);
});

test('releases the player when its sound ends', async () => {
  await createSoundPlayer().playSound('bell');
  nativeModule.play.mock.lastCall?.[1](true);
  expect(nativeModule.release.mock.calls).toEqual([[getPlayerKey(0)]]);
});

test('plays only the last of two overlapping requests', async () => {
  const player = createSoundPlayer();
  await Promise.all([player.playSound('bell'), player.playSound('harp')]);
  expect(nativeModule.play.mock.calls.map(([key]) => key)).toEqual([getPlayerKey(1)]);
});

test('releases a sound that is stopped while it loads, without playing it', async () => {
  const player = createSoundPlayer();
  const playback = player.playSound('bell');
  player.stopSound();
  await playback;
  expect(nativeModule.play).not.toHaveBeenCalled();
  expect(nativeModule.release).toHaveBeenCalledTimes(1);
});

test('rejects when the file cannot be loaded', async () => {
  completeLoadsWith({ code: -1, message: 'resource not found' });
  await expect(createSoundPlayer().playSound('bell')).rejects.toThrow('soundId "bell"');
});
