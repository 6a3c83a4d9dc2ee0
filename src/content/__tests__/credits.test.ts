import { dependencies } from '../../../package.json';
import { LIBRARY_CREDITS } from '../credits';

test('credits every dependency in package.json', () => {
  const uncreditedNames = Object.keys(dependencies).filter(
    (name) => !LIBRARY_CREDITS.some(({ packagePattern }) => packagePattern?.test(name)),
  );

  expect(uncreditedNames).toEqual([]);
});
