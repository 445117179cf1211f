import {useEffect, useMemo, useState} from 'react';
import {parseTypedNumber} from '../../../domain/parseNumber';
import {groupSchema} from '../../../domain/schemas';
import {describeUnusableInterval} from '../../../importers/offsets/measureRates';
import {hasUnnamedGroup} from '../../../importers/plan/planImport';
import type {ImportOptions} from '../../../importers/plan/types';
import {useServices} from '../../../services/ServicesContext';
import {runTaskInSlices} from '../../../tasks/runTask';
import {createImportRequest} from '../importRequest';
import type {ImportRequest} from '../importRequest';
import type {ImportTarget} from '../ImportTarget';

type ImportFormValues = {
  /** The options that the user has changed. */
  changedOptions: Partial<ImportOptions>;
  groupIdText: string;
  intervalText: string;
};

type ImportFormErrors = {groupId?: string; interval?: string};

type ImportPlanState = {
  values: ImportFormValues;
  errors: ImportFormErrors;
  updateValues: (patch: Partial<ImportFormValues>) => void;
  options: ImportOptions;
  updateOptions: (patch: Partial<ImportOptions>) => void;
  request: ImportRequest;
  /** True while `request` predates `values`. */
  isPlanning: boolean;
};

const DEFAULT_VALUES: ImportFormValues = {
  changedOptions: {},
  groupIdText: '',
  intervalText: '',
};

function validateInterval(intervalSeconds: number | null): string | undefined {
  if (intervalSeconds === null) {
    return undefined;
  }
  return intervalSeconds > 0
    ? (describeUnusableInterval(intervalSeconds) ?? undefined)
    : 'Enter a number of seconds, such as 60.';
}

/** Holds the user's choices in the preview, and the plan that follows from them. */
export function useImportPlan(
  defaultRequest: ImportRequest,
  target: ImportTarget,
): ImportPlanState {
  const {clock} = useServices();
  const {parsed, options: defaultOptions} = defaultRequest;
  const [request, setRequest] = useState(defaultRequest);
  const [values, setValues] = useState(DEFAULT_VALUES);
  const groupId = values.groupIdText.trim();
  const typedInterval = parseTypedNumber(values.intervalText);
  const errors = {
    groupId: hasUnnamedGroup(parsed)
      ? groupSchema.shape.groupId.safeParse(groupId).error?.issues[0]?.message
      : undefined,
    interval: validateInterval(typedInterval),
  };

  const intervalSeconds = errors.interval === undefined ? typedInterval : null;
  const options = useMemo(
    () =>
      values === DEFAULT_VALUES
        ? defaultOptions
        : {
            ...defaultOptions,
            ...values.changedOptions,
            groupId: groupId || null,
            intervalSeconds,
          },
    [defaultOptions, values, groupId, intervalSeconds],
  );
  const isPlanning = request.options !== options;

  useEffect(() => {
    let isCancelled = !isPlanning;
    runTaskInSlices(createImportRequest(parsed, options, target, clock), {
      isCancelled: () => isCancelled,
    }).then(plannedRequest => plannedRequest && setRequest(plannedRequest));
    return () => {
      isCancelled = true;
    };
  }, [isPlanning, parsed, options, target, clock]);

  return {
    values,
    errors,
    updateValues: patch => setValues(current => ({...current, ...patch})),
    options,
    updateOptions: patch =>
      setValues(current => ({...current, changedOptions: {...current.changedOptions, ...patch}})),
    request,
    isPlanning,
  };
}
