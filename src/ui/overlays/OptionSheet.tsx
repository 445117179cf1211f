import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {RadioRow} from '../layout/ListRow';
import {Sheet} from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  options: readonly {label: string; description?: string; value: Value}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A short list of exclusive options. It closes after a selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView role="radiogroup" aria-label={title}>
        {options.map(option => (
          <RadioRow
            key={option.label}
            title={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
