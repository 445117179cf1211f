import {scaleProgress} from './runTask';
import type {IncrementalTask} from './runTask';

/** Runs one task for each of `items`, in order. Each task has an equal share of the progress. */
export function* mapTasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item) => IncrementalTask<Result>,
): IncrementalTask<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(
      yield* scaleProgress(createTask(item), index / items.length, (index + 1) / items.length),
    );
  }
  return results;
}
