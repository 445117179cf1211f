import {useMemo, useState} from 'react';
import {parseTypedNumber} from '../../../domain/parseNumber';
import {groupSchema} from '../../../domain/schemas';
import type {CreationContext} from '../../../domain/workspaceData';
import {hasUnnamedGroup, planImport} from '../../../importers/plan/planImport';
import type {ImportMode, ImportOptions, ImportPlan} from '../../../importers/plan/types';
import {describeUnusableInterval} from '../../../importers/snapshots/measureRates';
import type {ParsedRecords} from '../../../importers/types';
import {useServices} from '../../../services/ServicesContext';
import type {Clock} from '../../../services/types';
import type {ImportTarget} from '../ImportTarget';

export type ImportFormValues = {
  mode: ImportMode;
  createsMissingTopics: boolean;
  groupIdText: string;
  intervalText: string;
};

export type ImportFormErrors = {groupId?: string; interval?: string};

type ImportPlanState = {
  values: ImportFormValues;
  errors: ImportFormErrors;
  updateValues: (patch: Partial<ImportFormValues>) => void;
  options: ImportOptions;
  plan: ImportPlan;
};

const DEFAULT_VALUES: ImportFormValues = {
  mode: 'merge',
  createsMissingTopics: true,
  groupIdText: '',
  intervalText: '',
};

/** A preview's records are never stored, so a counter replaces the slower id generator. */
export function createPreviewContext(clock: Clock): CreationContext {
  let idCount = 0;
  return {timestamp: clock.getCurrentTime().toISOString(), createId: () => `preview-${++idCount}`};
}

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
  parsed: ParsedRecords,
  fileName: string,
  target: ImportTarget,
): ImportPlanState {
  const {clock} = useServices();
  const [values, setValues] = useState(DEFAULT_VALUES);
  const groupId = values.groupIdText.trim();
  const typedInterval = parseTypedNumber(values.intervalText);
  const errors = {
    groupId: hasUnnamedGroup(parsed)
      ? groupSchema.shape.groupId.safeParse(groupId).error?.issues[0]?.message
      : undefined,
    interval: validateInterval(typedInterval),
  };

  const {mode, createsMissingTopics} = values;
  const intervalSeconds = errors.interval === undefined ? typedInterval : null;
  const options = useMemo(
    () => ({fileName, mode, createsMissingTopics, groupId: groupId || null, intervalSeconds}),
    [fileName, mode, createsMissingTopics, groupId, intervalSeconds],
  );
  const plan = useMemo(
    () => planImport(parsed, target.getWorkspaceData(parsed), options, createPreviewContext(clock)),
    [parsed, target, options, clock],
  );

  return {
    values,
    errors,
    updateValues: patch => setValues(current => ({...current, ...patch})),
    options,
    plan,
  };
}
