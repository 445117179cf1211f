import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useAppNavigation} from '../../../app/routes';
import type {Workload} from '../../../domain/recovery/workload';
import {attachUnits} from '../../../domain/text';
import {FormTextField} from '../../../ui/forms/FormTextField';
import {CardList} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {ListRow} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import type {MissingValuesForm} from './useMissingValuesForm';

type MissingValuesSegmentProps = {workload: Workload; missingValues: MissingValuesForm};

export function MissingValuesSegment({
  workload: {group, observation},
  missingValues,
}: MissingValuesSegmentProps): ReactNode {
  const navigation = useAppNavigation();
  const {fields, isTypable, form, submitForm} = missingValues;
  // No further snapshot shows how many consumers such a job has.
  const offersSnapshot =
    !observation?.commitsWithoutMembers || fields.some(({input}) => input !== 'consumers');
  return (
    <>
      {offersSnapshot && (
        <CardList>
          <ListRow
            icon={ClipboardPaste}
            color="accent"
            title={observation === null ? 'Measure with two snapshots' : 'Paste a second snapshot'}
            description={attachUnits(
              observation === null
                ? 'They give the lag, the consumers and both rates'
                : 'Run the command again 30 s to 60 min later, while consumers are reading',
            )}
            onPress={() =>
              navigation.navigate('Import', {isIncident: true, groupId: group.groupId})
            }
          />
          {!isTypable && (
            <ListRow
              icon={Pencil}
              title="Edit group"
              description="Enter the values topic by topic"
              onPress={() => navigation.navigate('GroupEditor', {recordId: group.id})}
            />
          )}
        </CardList>
      )}
      {isTypable && (
        <Section title={offersSnapshot ? 'Or enter the missing values' : 'To plan a change'}>
          <FormProvider {...form}>
            <Column gap="sm">
              {fields.map(({name, label, kind, unit, hint}) => (
                <FormTextField
                  key={name}
                  name={name}
                  label={label}
                  kind={kind}
                  unit={unit}
                  hint={hint}
                  onSubmitEditing={submitForm}
                />
              ))}
            </Column>
          </FormProvider>
        </Section>
      )}
    </>
  );
}
