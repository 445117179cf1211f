import {SLICE_DURATION_MS} from './runTask';
import type {IncrementalTask} from './runTask';

/** Performs the next step of a loop and returns the loop's progress. The loop ends at 1. */
export type Pass = () => number;

/** Returns a pass that visits one item per step. It calls `listItems` at its first step. */
export function createItemPass<Item>(
  listItems: () => readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Pass {
  let items: readonly Item[] | undefined;
  let index = 0;
  return () => {
    items ??= listItems();
    if (items.length === 0) {
      return 1;
    }
    visitItem(items[index] as Item, index);
    index += 1;
    return index / items.length;
  };
}

function runSlice(pass: Pass): number {
  const deadlineMs = Date.now() + SLICE_DURATION_MS;
  let progress = pass();
  while (progress < 1 && Date.now() < deadlineMs) {
    progress = pass();
  }
  return progress;
}

/** Runs each of `passes` to its end, in order, and yields after each slice. */
export function* runPasses(passes: readonly Pass[]): IncrementalTask<void> {
  for (const [passIndex, pass] of passes.entries()) {
    let progress = 0;
    while (progress < 1) {
      progress = runSlice(pass);
      yield (passIndex + progress) / passes.length;
    }
  }
}

/** `items.forEach(visitItem)` as an incremental task. */
export function visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): IncrementalTask<void> {
  return runPasses([createItemPass(() => items, visitItem)]);
}

/** `items.map(mapItem)` as an incremental task. */
export function* mapItems<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): IncrementalTask<Result[]> {
  const results: Result[] = [];
  yield* visitItems(items, item => results.push(mapItem(item)));
  return results;
}
