import type {ReactNode} from 'react';
import {Text} from '../../../ui/controls/Text';

/** The word at the end of a pressable row that says what pressing does. */
export function RowAction({label}: {label: string}): ReactNode {
  return (
    <Text variant="secondaryStrong" color="accent" isCompact>
      {label}
    </Text>
  );
}
