import { SignOuts } from './sign-outs';

it('ends each token once the server answers, also after a restart and with no network event', async () => {
  jest.useFakeTimers();
  const ended = [];
  let hasCoverage = false;
  const api = {
    logOut: async (token) => (hasCoverage ? ended.push(token) : Promise.reject(new Error())),
  };
  await new SignOuts(api).add('first');
  const restarted = new SignOuts(api);
  await restarted.add('second');
  await restarted.send();
  expect(ended).toEqual([]);

  hasCoverage = true;
  await jest.advanceTimersByTimeAsync(60_000);
  await restarted.send();
  expect(ended).toEqual(['first', 'second']);
});
