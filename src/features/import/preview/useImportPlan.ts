import {useMemo, useState} from 'react';
import {parseTypedNumber} from '../../../domain/parseNumber';
import {groupSchema} from '../../../domain/schemas';
import {describeUnusableInterval} from '../../../importers/offsets/measureRates';
import type {ParsedImport} from '../../../importers/parseImport';
import {hasUnnamedGroup} from '../../../importers/plan/planImport';
import type {ImportMode} from '../../../importers/plan/types';
import {useServices} from '../../../services/ServicesContext';
import {createImportRequest, DEFAULT_IMPORT_OPTIONS} from '../importRequest';
import type {ImportRequest} from '../importRequest';
import type {ImportTarget} from '../ImportTarget';

type ImportFormValues = {
  mode: ImportMode;
  createsMissingTopics: boolean;
  groupIdText: string;
  intervalText: string;
};

type ImportFormErrors = {groupId?: string; interval?: string};

type ImportPlanState = {
  values: ImportFormValues;
  errors: ImportFormErrors;
  updateValues: (patch: Partial<ImportFormValues>) => void;
  request: ImportRequest;
};

const DEFAULT_VALUES: ImportFormValues = {
  mode: DEFAULT_IMPORT_OPTIONS.mode,
  createsMissingTopics: DEFAULT_IMPORT_OPTIONS.createsMissingTopics,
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
  parsed: ParsedImport,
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
  const request = useMemo(() => {
    const options = {
      fileName,
      mode,
      createsMissingTopics,
      groupId: groupId || null,
      intervalSeconds,
    };
    return createImportRequest(parsed, options, target, clock);
  }, [parsed, target, clock, fileName, mode, createsMissingTopics, groupId, intervalSeconds]);

  return {
    values,
    errors,
    updateValues: patch => setValues(current => ({...current, ...patch})),
    request,
  };
}
