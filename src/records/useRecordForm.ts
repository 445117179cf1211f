import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {DefaultValues, Resolver, UseFormReturn} from 'react-hook-form';
import type {RecordFormValues} from './recordForm';

/**
 * The form of a topic or group. `storedValues` must be memoized. A screen above the editor can save
 * the same record, so the form follows `storedValues`, except in the fields that were edited.
 */
export function useRecordForm<Values extends RecordFormValues, Output>(
  resolver: Resolver<Values, unknown, Output>,
  storedValues: Values,
): UseFormReturn<Values, unknown, Output> {
  const [initialValues] = useState(storedValues);
  return useForm({
    mode: 'onChange',
    resolver,
    defaultValues: initialValues as DefaultValues<Values>,
    // `useForm` resets to its first `values` after mounting, which would render every field twice.
    values: storedValues === initialValues ? undefined : storedValues,
    resetOptions: {keepDirtyValues: true},
  });
}
