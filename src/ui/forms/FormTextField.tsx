import {memo} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {TextField} from './fields';
import type {TextFieldProps} from './fields';

/** A `TextField` bound to the field `name` of the enclosing react-hook-form `FormProvider`. */
function UnmemoizedFormTextField({
  name,
  ...fieldProps
}: TextFieldProps & {name: string}): ReactNode {
  const {field, fieldState} = useController<Record<string, string>>({name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export const FormTextField = memo(UnmemoizedFormTextField);
