import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {CodeBlock} from '../ui/controls/CodeBlock';
import type {TextFieldProps} from '../ui/forms/fields';
import {FormTextField} from '../ui/forms/FormTextField';
import {Column} from '../ui/layout/flex';

/** Monospace characters that fit in the input on a 320 pt screen. */
const VISIBLE_CHARACTER_COUNT = 30;

/** The input for a topic name or group id. A name that may not fit is also shown in full. */
export function NameField(props: TextFieldProps & {name: string}): ReactNode {
  const text = useWatch<Record<string, string>>({name: props.name}) ?? '';
  return (
    <Column gap="sm">
      <FormTextField {...props} kind="code" />
      {text.length > VISIBLE_CHARACTER_COUNT && <CodeBlock text={text} hasCopyButton={false} />}
    </Column>
  );
}
