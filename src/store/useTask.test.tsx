import {act, renderHook} from '@testing-library/react-native';
import {useTask} from './useTask';

function createPendingTask() {
  const pendingTask = {
    task: options =>
      new Promise(resolve => Object.assign(pendingTask, {options, resolveTask: resolve})),
  };
  return pendingTask;
}

test('keeps the result of a replaced task only as latestValue', async () => {
  const {result, rerender} = await renderHook(useTask, {initialProps: async () => ['first']});

  await rerender(createPendingTask().task);

  expect(result.current).toMatchObject({status: 'running', value: null, latestValue: ['first']});
});

test('cancels a replaced task', async () => {
  const first = createPendingTask();
  const {rerender} = await renderHook(useTask, {initialProps: first.task});

  await rerender(createPendingTask().task);

  expect(first.options.isCancelled()).toBe(true);
});

test('ignores a replaced task that finishes after its successor', async () => {
  const first = createPendingTask();
  const {result, rerender} = await renderHook(useTask, {initialProps: first.task});
  await rerender(async () => ['second']);

  await act(async () => first.resolveTask(['first']));

  expect(result.current.value).toEqual(['second']);
});
