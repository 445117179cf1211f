import {renderHook} from '@testing-library/react-native';
import {useStableCallback} from './useStableCallback';

test('returns the same function for a new callback', async () => {
  const {result, rerender} = await renderHook(useStableCallback, {initialProps: jest.fn()});
  const initialFunction = result.current;

  await rerender(jest.fn());

  expect(result.current).toBe(initialFunction);
});

test('calls the latest callback', async () => {
  const {result, rerender} = await renderHook(useStableCallback, {initialProps: jest.fn()});
  const latestCallback = jest.fn();
  await rerender(latestCallback);

  result.current('argument');

  expect(latestCallback).toHaveBeenCalledWith('argument');
});
