import {useEffect, useState} from 'react';
import type {ImportOptions} from '../../../importers/plan/types';
import {useServices} from '../../../services/ServicesContext';
import {useStableCallback} from '../../../ui/hooks/useStableCallback';
import {createImportRequest} from '../importRequest';
import type {ImportRequest} from '../importRequest';
import type {ImportTarget} from '../ImportTarget';

/** `progress` is null during the first moments, in which most plans finish. */
export type PlanningStatus =
  {kind: 'ready'} | {kind: 'planning'; progress: number | null} | {kind: 'failed'};

type PlannedRequest = {
  /** The latest finished plan. It predates the arguments unless `status` is ready. */
  request: ImportRequest;
  status: PlanningStatus;
};

export const PROGRESS_DELAY_MS = 200;

/** Plans the input of `defaultRequest` again, in slices, for each new `options` object. */
export function usePlannedRequest(
  defaultRequest: ImportRequest,
  options: ImportOptions,
  target: ImportTarget,
  onPlanned: () => void,
): PlannedRequest {
  const {clock} = useServices();
  const [plannedRequest, setPlannedRequest] = useState(defaultRequest);
  const [report, setReport] = useState<{options: ImportOptions; status: PlanningStatus}>();
  const notifyPlanned = useStableCallback(onPlanned);
  const request = options === defaultRequest.options ? defaultRequest : plannedRequest;
  const isReady = request.options === options;
  const {parsed} = defaultRequest;

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    let isCancelled = false;
    const progressStartMs = Date.now() + PROGRESS_DELAY_MS;

    function reportProgress(progress: number): void {
      if (Date.now() >= progressStartMs) {
        setReport({options, status: {kind: 'planning', progress}});
      }
    }

    async function planRequest(): Promise<void> {
      try {
        const result = await createImportRequest(parsed, options, target, clock, {
          isCancelled: () => isCancelled,
          onProgress: reportProgress,
        });
        if (result !== null) {
          setPlannedRequest(result);
          notifyPlanned();
        }
      } catch (error) {
        console.error(
          `Planning the import failed: kind=${parsed.kind} mode=${options.mode}`,
          error,
        );
        setReport({options, status: {kind: 'failed'}});
      }
    }

    planRequest();
    return () => {
      isCancelled = true;
    };
  }, [isReady, parsed, options, target, clock, notifyPlanned]);

  if (isReady) {
    return {request, status: {kind: 'ready'}};
  }
  return {
    request,
    status: report?.options === options ? report.status : {kind: 'planning', progress: null},
  };
}
