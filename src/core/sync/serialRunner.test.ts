import { createSerialRunner } from './serialRunner';

it('answers all calls during a run with one more run', async () => {
  let runCount = 0;
  let callsDuringRun;
  const runTask = createSerialRunner(async () => {
    callsDuringRun ??= [runTask(), runTask(), runTask()];
    runCount += 1;
    return runCount;
  });

  expect(await runTask()).toBe(1);
  expect(await Promise.all(callsDuringRun)).toEqual([2, 2, 2]);
});

it('runs again after a run has failed', async () => {
  const runTask = createSerialRunner(
    jest.fn().mockRejectedValueOnce(new Error('Failed')).mockResolvedValue('done'),
  );

  await expect(runTask()).rejects.toThrow('Failed');
  expect(await runTask()).toBe('done');
});
