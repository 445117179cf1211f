import {useEffect, useState} from 'react';
import type {SliceOptions} from '../tasks/runTask';

/** Resolves to null when it has no result, as after `options.isCancelled` has returned true. */
export type AsyncTask<Value> = (options: Required<SliceOptions>) => Promise<Value | null>;

export type UnfinishedTaskState =
  | {status: 'running'; value: null; progress: number}
  | {status: 'failed'; value: null; error: unknown; retryTask: () => void};

type RunState<Value> = UnfinishedTaskState | {status: 'done'; value: Value};

/** `latestValue` is the last result of any task, so it can be outdated unless `status` is done. */
export type TaskState<Value> = RunState<Value> & {latestValue: Value | null};

const INITIAL_STATE = {status: 'running', value: null, progress: 0} as const;

/** Runs `task`, which must be memoized. Another `task`, or unmounting, cancels it. */
export function useTask<Value extends object>(task: AsyncTask<Value>): TaskState<Value> {
  const [attemptCount, setAttemptCount] = useState(1);
  const [run, setRun] = useState<{
    task: unknown;
    state: RunState<Value>;
    latestValue: Value | null;
  }>({task, state: INITIAL_STATE, latestValue: null});

  useEffect(() => {
    let isCancelled = false;

    function reportState(state: RunState<Value>): void {
      if (!isCancelled) {
        setRun(({latestValue}) => ({task, state, latestValue: state.value ?? latestValue}));
      }
    }

    function retryTask(): void {
      reportState(INITIAL_STATE);
      setAttemptCount(attemptCount + 1);
    }

    task({
      onProgress: progress => reportState({...INITIAL_STATE, progress}),
      isCancelled: () => isCancelled,
    }).then(
      value => value && reportState({status: 'done', value}),
      (error: unknown) => {
        console.error(`Task failed: attemptCount=${attemptCount}`, error);
        reportState({status: 'failed', value: null, error, retryTask});
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [task, attemptCount]);

  return {...(run.task === task ? run.state : INITIAL_STATE), latestValue: run.latestValue};
}
