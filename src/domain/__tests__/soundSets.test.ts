import { getChannelSoundSet } from '../soundSets';

test.each([
  ['phonetic', 'piano'],
  ['morse', 'letters'],
])('audio2 pairs %s with %s', (soundSetId, expectedId) => {
  expect(getChannelSoundSet('audio2', soundSetId).id).toBe(expectedId);
});
