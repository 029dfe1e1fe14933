import { startHoldTimer } from './hold-timer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports one hold after 600 ms', () => {
  const onHold = jest.fn();
  startHoldTimer(onHold);
  jest.advanceTimersByTime(599);
  expect(onHold).not.toHaveBeenCalled();
  jest.advanceTimersByTime(2000);
  expect(onHold).toHaveBeenCalledTimes(1);
});

it('lets a queued move cancel the hold after the thread was blocked', () => {
  const onHold = jest.fn();
  const cancelTimer = startHoldTimer(onHold);
  // A thread that resumes runs each overdue timer once.
  jest.runOnlyPendingTimers();
  cancelTimer();
  jest.runAllTimers();
  expect(onHold).not.toHaveBeenCalled();
});
