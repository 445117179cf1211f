import type {ReactNode} from 'react';
import {FormTextField} from '../FormTextField';

export function OwnerField(): ReactNode {
  return <FormTextField name="owner" label="Owner" kind="verbatim" placeholder="Team or person" />;
}
