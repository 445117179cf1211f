/** A computation that yields its progress, from 0 to 1, between short slices of work. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

/** One frame at 60 Hz. */
export const SLICE_DURATION_MS = 16;

export type SliceOptions = {
  onProgress?: (progress: number) => void;
  isCancelled?: () => boolean;
};

/** Runs `task` to completion without yielding to the event loop. */
export function runTask<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` in slices of about one frame. Resolves to null once `isCancelled` returns true. */
export function runTaskInSlices<Result>(
  task: IncrementalTask<Result>,
  options?: Pick<SliceOptions, 'onProgress'> & {isCancelled?: undefined},
): Promise<Result>;
export function runTaskInSlices<Result>(
  task: IncrementalTask<Result>,
  options: SliceOptions,
): Promise<Result | null>;
export async function runTaskInSlices<Result>(
  task: IncrementalTask<Result>,
  {onProgress, isCancelled}: SliceOptions = {},
): Promise<Result | null> {
  let sliceStartMs = Date.now();
  while (!isCancelled?.()) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  return null;
}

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
