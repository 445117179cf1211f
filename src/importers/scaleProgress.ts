import type {IncrementalTask} from './types';

/** Runs `task` as the stage of a larger task that spans progress `start` to `end`. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  start: number,
  end: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
