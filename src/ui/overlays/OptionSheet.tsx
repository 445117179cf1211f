import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Icon} from '../controls/Icon';
import {Touchable} from '../controls/Touchable';
import {RowContent} from '../layout/ListRow';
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
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <RowContent
                title={option.label}
                description={option.description}
                color={isSelected ? 'accent' : undefined}
                trailing={isSelected && <Icon icon={Check} color="accent" />}
              />
            </Touchable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}
