import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Row} from '../../ui/layout/flex';
import {OptionSheet} from '../../ui/overlays/OptionSheet';

type UnitSelectorProps<Value> = {
  label: string;
  options: readonly {label: string; description?: string; value: Value}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The label of a form row, with the row's unit below it. A press lists the other units. */
export function UnitSelector<Value>({label, ...sheetProps}: UnitSelectorProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const unitLabel = sheetProps.options.find(option => option.value === sheetProps.value)?.label;
  return (
    <>
      <Touchable aria-label={`${label} unit: ${unitLabel}`} onPress={() => setIsOpen(true)}>
        <Text>{label}</Text>
        <Row gap="xs">
          <Text variant="secondaryStrong" color="accent">
            {unitLabel}
          </Text>
          <Icon icon={ChevronDown} size={14} color="accent" />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet title={`${label} unit`} {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
