import { guardTap, lowerShield, noteTouch, useTapGuardStore } from './TapGuardStore';

beforeEach(() => {
  jest.useFakeTimers();
  lowerShield();
});
afterEach(() => jest.useRealTimers());

function tap(x, act, options?) {
  noteTouch(x, 100);
  guardTap(act, options);
  jest.advanceTimersByTime(200);
}

it('drops a second tap that reached a button before the shield was drawn, but no tap elsewhere', () => {
  const [first, second, elsewhere] = [jest.fn(), jest.fn(), jest.fn()];
  tap(100, first);
  tap(130, second, { repeats: true });
  tap(200, elsewhere);
  expect([first, second, elsewhere].map((act) => act.mock.calls.length)).toEqual([1, 0, 1]);
});

it('lets every tap through on a counter', () => {
  const count = jest.fn();
  for (let tree = 0; tree < 5; tree++) tap(100, count, { repeats: true });
  expect(count).toHaveBeenCalledTimes(5);
});

it.each([
  [900, true],
  [5000, false],
])('shields the spot again after a save that took %d ms: %s', async (saveMs, isShielded) => {
  tap(100, () => new Promise((resolve) => setTimeout(resolve, saveMs)));
  lowerShield();
  await jest.advanceTimersByTimeAsync(saveMs);
  expect(!!useTapGuardStore.getState().shield).toBe(isShielded);
});
