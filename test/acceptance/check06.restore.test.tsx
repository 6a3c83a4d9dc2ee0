import { createFakeBilling } from '@dev/billing.fake';
import { pressControl, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test('acceptance check 6: Restore on a fresh install unlocks the workshop modes', async () => {
  await renderApp({ services: { billing: createFakeBilling({ purchaseState: 'restorable' }) } });
  await pressControl('Modes');
  await pressControl(/^Quad,.*Premium$/);

  await pressControl('Restore purchase');
  await pressControl('Done');

  expect(screen.queryAllByRole('button', { name: /Premium$/ })).toEqual([]);
  await pressControl(/^Quad,/);
  await pressControl('Use this mode');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Quad')).toBeOnTheScreen();
});
