import { buildSessionResult, getTimeDaysAgo } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

test('acceptance check 12: Home shows a streak of 3 after sessions on 3 consecutive days', async () => {
  const sessions = [2, 1, 0].map((dayCount) =>
    buildSessionResult({ startTimeMs: getTimeDaysAgo(dayCount) }),
  );

  await renderApp({ sessions });

  expect(screen.getByLabelText('3 day streak')).toHaveTextContent(/3/);
});
