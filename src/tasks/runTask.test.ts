import {runTaskInSlices} from './runTask';

/** Each step takes longer than one slice. */
function* createSlowTask(completedSteps) {
  for (const progress of [0.25, 0.5, 0.75]) {
    jest.advanceTimersByTime(20);
    completedSteps.push(progress);
    yield progress;
  }
  return 'result';
}

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setTimeout']});
});

afterEach(() => {
  jest.useRealTimers();
});

test('reports progress after each slice and resolves to the result', async () => {
  const onProgress = jest.fn();

  const result = await runTaskInSlices(createSlowTask([]), {onProgress, isCancelled: () => false});

  expect(result).toBe('result');
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});

test('runs no further step once a timer has cancelled the task', async () => {
  const completedSteps = [];
  let isCancelled = false;
  setTimeout(() => (isCancelled = true), 0);

  const result = await runTaskInSlices(createSlowTask(completedSteps), {
    onProgress: jest.fn(),
    isCancelled: () => isCancelled,
  });

  expect(result).toBeNull();
  expect(completedSteps).toEqual([0.25]);
});
