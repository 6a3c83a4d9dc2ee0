import { createFakeBilling } from '@dev/billing.fake';
import { pressControl, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test('acceptance check 6: Restore on a fresh install unlocks the workshop modes', async () => {
  const billing = createFakeBilling({ purchaseState: 'restorable' });
  await renderApp({ profiles: [], services: { billing } });
  await pressControl('Skip');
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
