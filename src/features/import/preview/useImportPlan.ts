import {useMemo, useState} from 'react';
import {parseTypedNumber} from '../../../domain/parseNumber';
import {groupSchema} from '../../../domain/schemas';
import {hasUnnamedGroup} from '../../../importers/plan/planImport';
import {describeUnusableInterval} from '../../../importers/plan/snapshotNotes';
import type {ImportOptions} from '../../../importers/plan/types';
import type {ImportRequest} from '../importRequest';
import type {ImportTarget} from '../ImportTarget';
import {usePlannedRequest} from './usePlannedRequest';
import type {PlanningStatus} from './usePlannedRequest';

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
  request: ImportRequest;
  status: PlanningStatus;
  /** Returns to the values of `request` or, after a change of the columns, to the defaults. */
  cancelPlanning: () => void;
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

/**
 * Holds the user's choices in the preview, and the plan that follows from them. A change of
 * `outdatedSaveCount` plans again, against the current workspace.
 */
export function useImportPlan(
  defaultRequest: ImportRequest,
  target: ImportTarget,
  outdatedSaveCount: number,
): ImportPlanState {
  const {parsed, options: defaultOptions} = defaultRequest;
  const [values, setValues] = useState(DEFAULT_VALUES);
  const [plannedValues, setPlannedValues] = useState(DEFAULT_VALUES);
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
      values === DEFAULT_VALUES && outdatedSaveCount === 0
        ? defaultOptions
        : {
            ...defaultOptions,
            ...values.changedOptions,
            groupId: groupId || null,
            intervalSeconds,
          },
    [defaultOptions, values, groupId, intervalSeconds, outdatedSaveCount],
  );
  const {request, status} = usePlannedRequest(defaultRequest, options, target, () =>
    setPlannedValues(values),
  );

  return {
    values,
    errors,
    updateValues: patch => setValues(current => ({...current, ...patch})),
    options,
    request,
    status,
    cancelPlanning: () => setValues(values === plannedValues ? DEFAULT_VALUES : plannedValues),
  };
}
