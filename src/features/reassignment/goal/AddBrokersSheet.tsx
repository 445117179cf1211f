import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {ScrollView, StyleSheet} from 'react-native';
import type {ReassignmentGoal} from '../../../domain/schemas';
import {formatNumber, formatTruncatedList} from '../../../presentation/formatting';
import {Button} from '../../../ui/controls/Button';
import {FormTextField} from '../../../ui/forms/FormTextField';
import {Sheet} from '../../../ui/overlays/Sheet';
import {SPACING} from '../../../ui/theme';
import {createAddedBrokersSchema} from './addedBrokersForm';
import type {AddedBrokersFields} from './addedBrokersForm';

type AddedBrokers = ReassignmentGoal['addedBrokers'];

type AddBrokersSheetProps = {
  /** The cluster's brokers and those already added. */
  brokers: Readonly<AddedBrokers>;
  suggestedCount: number;
  onAdd: (brokers: AddedBrokers) => void;
  onClose: () => void;
};

const MAX_LISTED_RACK_COUNT = 4;

export function AddBrokersSheet({
  brokers,
  suggestedCount,
  onAdd,
  onClose,
}: AddBrokersSheetProps): ReactNode {
  const form = useForm<AddedBrokersFields, unknown, AddedBrokers>({
    resolver: zodResolver(createAddedBrokersSchema(brokers)),
    defaultValues: {ids: '', rack: ''},
  });
  const racks = Array.from(new Set(brokers.flatMap(({rack}) => rack ?? [])));
  const nextId = Math.max(...brokers.map(({id}) => id)) + 1;
  const countText = suggestedCount > 1 ? `Enter ${formatNumber(suggestedCount)}. ` : '';

  function addBrokers(addedBrokers: AddedBrokers): void {
    onAdd(addedBrokers);
    onClose();
  }

  return (
    <Sheet title="Add brokers" isFullHeight onClose={onClose}>
      <FormProvider {...form}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <FormTextField
            name="ids"
            label="Broker ids"
            kind="verbatim"
            placeholder={`For example ${nextId}, ${nextId + 1}`}
            hint={`${countText}The commands use these ids, so each must be the node.id of a new broker.`}
          />
          {racks.length > 0 && (
            <FormTextField
              name="rack"
              label="Rack"
              kind="verbatim"
              hint={`Leave it empty to spread them over ${formatTruncatedList(racks, MAX_LISTED_RACK_COUNT)}.`}
            />
          )}
          <Button label="Add" onPress={() => form.handleSubmit(addBrokers)()} />
        </ScrollView>
      </FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
