import { AppState, type AppStateStatus } from 'react-native';
import { createAppLifecycle } from '@services/native/appLifecycle';

const remove = jest.fn();
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

test.each<[AppStateStatus, string[][]]>([
  ['active', [['foreground']]],
  ['background', [['background']]],
  ['inactive', []],
])('maps the app state %s to the listener calls %j', (status, expectedCalls) => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  addEventListener.mock.lastCall?.[1](status);
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('unsubscribing removes the AppState listener', () => {
  const unsubscribe = createAppLifecycle().subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
