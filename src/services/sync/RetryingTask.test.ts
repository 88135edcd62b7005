import { RetryingTask } from './RetryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

function createTask(intervalMs?: number) {
  const operation = jest.fn().mockResolvedValue(undefined);
  const task = new RetryingTask(operation, intervalMs);
  task.setEnabled(true);
  return { task, operation };
}

it('runs once for several requests within the delay', async () => {
  const { task, operation } = createTask();

  task.scheduleRun(1000);
  task.scheduleRun(1000);
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});

it('runs once more for the requests made during a run', async () => {
  const { task, operation } = createTask();

  for (let index = 0; index < 3; index++) task.scheduleRun(0);
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(2);
});

it('repeats at its interval', async () => {
  const { task, operation } = createTask(60_000);

  task.scheduleRun(0);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(operation).toHaveBeenCalledTimes(3);
});

it('doubles the retry delay up to 5 minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { task, operation } = createTask();
  const startTime = Date.now();
  const runTimesSeconds: number[] = [];
  operation.mockImplementation(async () => {
    runTimesSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('The server is unreachable');
  });

  task.scheduleRun(0);
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(runTimesSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

it('does not retry after it is disabled', async () => {
  const { task, operation } = createTask();
  operation.mockRejectedValue(new Error('The server is unreachable'));

  task.scheduleRun(0);
  task.setEnabled(false);
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});
