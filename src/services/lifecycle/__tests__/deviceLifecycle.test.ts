import { AppState, Platform } from 'react-native';

import { createDeviceLifecycle } from '../deviceLifecycle';

function createLifecycle() {
  const handlers = new Map();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventType, handler) => {
    handlers.set(eventType, handler);
    return { remove: jest.fn() };
  });
  const listener = jest.fn();
  createDeviceLifecycle().addListener(listener);
  return { listener, emitEvent: (eventType, status?) => handlers.get(eventType)?.(status) };
}

test('reports inactive followed by background as one change', () => {
  const { listener, emitEvent } = createLifecycle();

  emitEvent('change', 'inactive');
  emitEvent('change', 'background');

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports a return to the foreground', () => {
  const { listener, emitEvent } = createLifecycle();

  emitEvent('change', 'background');
  emitEvent('change', 'active');

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('follows the window focus on Android only', () => {
  const { listener, emitEvent } = createLifecycle();

  emitEvent('blur');
  emitEvent('focus');

  expect(listener.mock.calls).toEqual(Platform.OS === 'android' ? [[false], [true]] : []);
});
