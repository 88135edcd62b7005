import { createProgressReporter } from './progress';

it('lets a queued timer run before the task continues', async () => {
  const timerCallback = jest.fn();
  setTimeout(timerCallback);
  await createProgressReporter(new AbortController().signal, jest.fn())(0);
  expect(timerCallback).toHaveBeenCalled();
});

it('rejects without reporting once the signal is aborted', async () => {
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(AbortSignal.abort(), onProgress);
  await expect(reportProgress(0.5)).rejects.toThrow('cancelled');
  expect(onProgress).not.toHaveBeenCalled();
});
