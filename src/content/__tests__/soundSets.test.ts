import { readdirSync } from 'node:fs';
import path from 'node:path';

import soundSets from '../soundSets.json';

const SOUNDS_DIRECTORY = path.resolve(__dirname, '../../../assets/sounds');

const selectIds = (predicate) => soundSets.filter(predicate).map(({ id }) => id);

test('there are seven sound sets, and letters is first', () => {
  expect(soundSets.map(({ id }) => id)).toEqual([
    'letters',
    'numbers',
    'phonetic',
    'piano',
    'instruments',
    'drums',
    'morse',
  ]);
});

test('only letters is free', () => {
  expect(selectIds(({ premium }) => !premium)).toEqual(['letters']);
});

test('only the voice recordings are marked as spoken', () => {
  expect(selectIds(({ spoken }) => spoken)).toEqual(['letters', 'numbers', 'phonetic']);
});

test('SOUND_ASSETS maps each sound set to its files in the order of clips', () => {
  // Jest gives every asset the id 1, so each file is mocked to export its own path.
  const expectedAssets = Object.fromEntries(
    soundSets.map(({ id, clips }) => [id, clips.map((clip) => `@assets/sounds/${id}/${clip}`)]),
  );
  for (const assetPath of Object.values(expectedAssets).flat()) {
    jest.doMock(assetPath, () => assetPath);
  }

  expect(jest.requireActual('../soundAssets').SOUND_ASSETS).toEqual(expectedAssets);
});

describe.each(soundSets)('$id', ({ id, clips, labels }) => {
  test('has eight clips', () => {
    expect(clips).toHaveLength(8);
  });

  test('has one distinct label per clip', () => {
    expect([...new Set(labels)]).toEqual(labels);
    expect(labels).toHaveLength(clips.length);
  });

  test('lists exactly the files in its directory', () => {
    expect(readdirSync(path.join(SOUNDS_DIRECTORY, id)).sort()).toEqual([...clips].sort());
  });
});
