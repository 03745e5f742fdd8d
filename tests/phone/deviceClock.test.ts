import { AppState } from 'react-native';
import { deviceClock } from '../../src/services/clock/deviceClock';

test('the clock ticks on the minute and reports leaving and returning, until it is stopped', () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-26T23:59:30-06:00') });
  const subscribe = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  const heard = [];
  const stop = deviceClock.watch((cause) => heard.push(cause));

  jest.advanceTimersByTime(29_999);
  ['inactive', 'background', 'active'].forEach(subscribe.mock.calls[0][1]);
  jest.advanceTimersByTime(1);
  stop();
  jest.advanceTimersByTime(120_000);
  expect(heard).toEqual(['left', 'returned', 'minute']);
});
