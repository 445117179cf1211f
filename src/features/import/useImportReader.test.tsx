import {act, renderHook} from '@testing-library/react-native';
import {buildWorkspaceData} from '../../../test/support/builders';
import {createFakeServices} from '../../../test/support/fakeServices';
import {ServicesContext} from '../../services/ServicesContext';
import {useImportReader} from './useImportReader';

/** Starts reading text with a clock that ends a slice after every step. */
async function startReading() {
  const services = await createFakeServices();
  const data = buildWorkspaceData();
  const target = {getResidentData: () => data};
  const {result} = await renderHook(() => useImportReader(target, jest.fn()), {
    wrapper: ({children}) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  jest.useFakeTimers();
  let elapsedMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (elapsedMs += 100));
  await act(() => {
    result.current.readText('name,partitions\norders,6');
  });
  return result;
}

afterEach(() => {
  jest.useRealTimers();
});

test('reports progress between slices', async () => {
  const result = await startReading();

  for (let sliceIndex = 0; sliceIndex < 2; sliceIndex++) {
    await act(async () => jest.runOnlyPendingTimers());
  }

  expect(result.current.state.progress).toBeGreaterThan(0);
});

test('discards the result of a cancelled read', async () => {
  const result = await startReading();

  await act(() => result.current.resetReader());
  await act(() => jest.runAllTimersAsync());

  expect(result.current.state).toEqual({status: 'idle'});
});

async function startRemapping() {
  const result = await startReading();
  await act(() => jest.runAllTimersAsync());
  await act(() => {
    result.current.remapColumns({entityType: 'group'});
  });
  return result;
}

test('reports the progress of a column change', async () => {
  const result = await startRemapping();

  await act(async () => jest.runOnlyPendingTimers());

  expect(result.current.state.remapStatus.progress).toBeGreaterThan(0);
});

test('keeps the earlier columns after a cancelled column change', async () => {
  const result = await startRemapping();

  await act(() => result.current.cancelRemap());
  await act(() => jest.runAllTimersAsync());

  expect(result.current.state).toMatchObject({
    remapStatus: {kind: 'ready'},
    request: {parsed: {kind: 'topicsCsv'}},
  });
});
