import {useEffect, useState} from 'react';
import type {SliceOptions} from '../tasks/runTask';
import {useWorkspaceQueries, useWorkspaceStore} from './hooks';
import type {WorkspaceQueries, WorkspaceStore} from './types';

/** Resolves to null once `options.isCancelled` returns true. */
export type WorkspaceTask<Value> = (
  store: WorkspaceStore,
  queries: WorkspaceQueries,
  options: SliceOptions,
) => Promise<Value | null>;

export type WorkspaceTaskState<Value> =
  | {status: 'running'; progress: number}
  | {status: 'failed'; retryTask: () => void}
  | {status: 'done'; value: Value};

const INITIAL_STATE = {status: 'running', progress: 0} as const;

/** Runs `task`, which must be memoized, and again after each commit. Unmounting cancels it. */
export function useWorkspaceTask<Value extends object>(
  task: WorkspaceTask<Value>,
): WorkspaceTaskState<Value> {
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const [attemptCount, setAttemptCount] = useState(1);
  const [run, setRun] = useState<{
    task: unknown;
    queries: WorkspaceQueries;
    state: WorkspaceTaskState<Value>;
  }>();

  useEffect(() => {
    let isCancelled = false;

    function reportState(state: WorkspaceTaskState<Value>): void {
      if (!isCancelled) {
        setRun({task, queries, state});
      }
    }

    function retryTask(): void {
      reportState(INITIAL_STATE);
      setAttemptCount(attemptCount + 1);
    }

    task(store, queries, {
      onProgress: progress => reportState({status: 'running', progress}),
      isCancelled: () => isCancelled,
    }).then(
      value => value && reportState({status: 'done', value}),
      (error: unknown) => {
        console.error(`Workspace task failed: attemptCount=${attemptCount}`, error);
        reportState({status: 'failed', retryTask});
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [task, store, queries, attemptCount]);

  // The result of an earlier commit or task must not pass for the current one.
  return run?.task === task && run.queries === queries ? run.state : INITIAL_STATE;
}
