import {memo} from 'react';
import type {ReactNode} from 'react';
import {useController, useFieldArray} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {LinkButton} from '../ui/controls/Button';
import {FormTextField} from '../ui/forms/FormTextField';
import {CardList, CardNote} from '../ui/layout/Card';
import {Column} from '../ui/layout/flex';
import {Section} from '../ui/layout/Section';
import {SPACING} from '../ui/theme';
import {EvidenceItem} from './EvidenceItem';
import type {RecordFormValues} from './recordForm';
import {useEvidence} from './useEvidence';
import {usePagedItems} from './usePagedItems';

/** Edits `evidenceEdits` of the enclosing record form. */
function UnmemoizedEvidenceSection({entityId}: {entityId: string | undefined}): ReactNode {
  const {entries, isEmpty, problemText} = useEvidence(entityId);
  const drafts = useFieldArray<RecordFormValues>({name: 'evidenceEdits.added'});
  const {field: removedIds} = useController<RecordFormValues, 'evidenceEdits.removedIds'>({
    name: 'evidenceEdits.removedIds',
  });
  const {visibleItems, showMoreRow} = usePagedItems(
    entries.filter(({id}) => !removedIds.value.includes(id)),
  );

  return (
    <Section
      title="Evidence"
      action={{
        label: 'Add',
        accessibilityLabel: 'Add evidence',
        onPress: () => drafts.prepend({text: '', sourceFile: ''}),
      }}
    >
      <CardList>
        {drafts.fields.map((draft, index) => (
          <Column key={draft.id} style={styles.draft}>
            <FormTextField
              name={`evidenceEdits.added.${index}.text`}
              label="Evidence text"
              placeholder="A measurement or tool output"
              multiline
            />
            <FormTextField
              name={`evidenceEdits.added.${index}.sourceFile`}
              label="Source file"
              kind="verbatim"
              placeholder="Optional"
            />
            <LinkButton
              label="Remove"
              accessibilityLabel="Remove new evidence"
              color="critical"
              onPress={() => drafts.remove(index)}
            />
          </Column>
        ))}
        {visibleItems.map(item => (
          <EvidenceItem
            key={item.id}
            evidence={item}
            onRemove={() => removedIds.onChange([...removedIds.value, item.id])}
          />
        ))}
        {showMoreRow}
        {problemText !== null && <CardNote text={problemText} />}
        {(isEmpty || entries.length > 0) && visibleItems.length + drafts.fields.length === 0 && (
          <CardNote text="No evidence yet. Add the measurement behind these numbers." />
        )}
      </CardList>
    </Section>
  );
}

export const EvidenceSection = memo(UnmemoizedEvidenceSection);

const styles = StyleSheet.create({draft: {paddingHorizontal: SPACING.md, paddingTop: 6}});
