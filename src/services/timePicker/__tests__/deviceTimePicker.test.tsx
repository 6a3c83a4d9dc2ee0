import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceTimePicker } from '../deviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  function openDialog(uses24HourClock = true) {
    jest.replaceProperty(Platform, 'OS', 'android');
    const selection = createDeviceTimePicker().requestTime('08:30', uses24HourClock);
    return { selection, options: DateTimePickerAndroid.open.mock.lastCall[0] };
  }

  test('opens the dialog at the initial time, in UTC', () => {
    expect(openDialog().options).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T08:30Z'),
    });
  });

  test.each([true, false])('passes uses24HourClock %s to the dialog', (uses24HourClock) => {
    expect(openDialog(uses24HourClock).options.is24Hour).toBe(uses24HourClock);
  });

  test('resolves the selected time', async () => {
    const { selection, options } = openDialog();

    options.onValueChange({}, new Date('2027-03-14T02:05Z'));

    expect(await selection).toBe('02:05');
  });

  test('resolves null when the dialog is dismissed', async () => {
    const { selection, options } = openDialog();

    options.onDismiss();

    expect(await selection).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    const { selection, options } = openDialog();

    options.onError(new Error('No activity'));

    await expect(selection).rejects.toThrow('No activity');
  });
});

describe('on iOS', () => {
  function renderControl(props) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { Control } = createDeviceTimePicker();
    render(<Control time="08:30" colorScheme="light" onChange={jest.fn()} {...props} />);
    return DateTimePicker.mock.lastCall[0];
  }

  test('shows a wheel at the given time, in UTC', () => {
    expect(renderControl()).toMatchObject({
      mode: 'time',
      display: 'spinner',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T08:30Z'),
    });
  });

  test('follows the color scheme', () => {
    expect(renderControl({ colorScheme: 'dark' }).themeVariant).toBe('dark');
  });

  test('reports the selected time', () => {
    const onChange = jest.fn();
    const { onValueChange } = renderControl({ onChange });

    act(() => onValueChange({}, new Date('2000-01-01T23:59Z')));

    expect(onChange).toHaveBeenCalledWith('23:59');
  });
});
