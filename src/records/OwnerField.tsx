import type {ReactNode} from 'react';
import {FormTextField} from '../ui/forms/FormTextField';

export function OwnerField(): ReactNode {
  return <FormTextField name="owner" label="Owner" kind="verbatim" placeholder="Team or person" />;
}
