import { Alert } from 'react-native';

import { createDeviceDialogs } from '../deviceDialogs';

const CONFIRMATION = { title: 'Title', message: 'Message', confirmLabel: 'Yes', cancelLabel: 'No' };

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockClear().mockImplementation();
  const dialogs = createDeviceDialogs();
  const answer = dialogs.requestConfirmation(CONFIRMATION);
  const [, , buttons, options] = alertSpy.mock.calls[0];
  return { alertSpy, dialogs, answer, buttons, options };
}

test.each([
  ['Yes', true],
  ['No', false],
])('the %s button resolves %p', async (label, expectedAnswer) => {
  const { answer, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

test("Android's back action resolves false", async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});

test('a second request opens no second alert', async () => {
  const { alertSpy, dialogs } = openDialog();

  await dialogs.requestConfirmation(CONFIRMATION);

  expect(alertSpy).toHaveBeenCalledTimes(1);
});
