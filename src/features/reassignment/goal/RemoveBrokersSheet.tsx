import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Broker} from '../../../domain/schemas';
import {Button} from '../../../ui/controls/Button';
import {CheckboxRow} from '../../../ui/layout/ListRow';
import {Sheet} from '../../../ui/overlays/Sheet';
import {SPACING} from '../../../ui/theme';

type RemoveBrokersSheetProps = {
  brokers: readonly Broker[];
  removedIds: readonly number[];
  onChange: (removedIds: number[]) => void;
  onClose: () => void;
};

export function RemoveBrokersSheet({
  brokers,
  removedIds,
  onChange,
  onClose,
}: RemoveBrokersSheetProps): ReactNode {
  function setIsRemoved(brokerId: number, isRemoved: boolean): void {
    onChange(
      brokers
        .map(({id}) => id)
        .filter(id => (id === brokerId ? isRemoved : removedIds.includes(id))),
    );
  }

  return (
    <Sheet title="Remove brokers" onClose={onClose}>
      <ScrollView>
        {brokers.map(({id, rack, isFenced}) => (
          <CheckboxRow
            key={id}
            title={`Broker ${id}`}
            description={`${rack ?? 'No rack'}${isFenced ? ' · not running' : ''}`}
            isChecked={removedIds.includes(id)}
            onChange={isRemoved => setIsRemoved(id, isRemoved)}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
