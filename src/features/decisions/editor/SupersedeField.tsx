import type {ReactNode} from 'react';
import type {DecisionScope} from '../../../domain/decisions/decisionScope';
import {describeChangeInContext} from '../../../presentation/decisions/changeText';
import {STATUS_TEXTS} from '../../../presentation/decisions/decisionText';
import {CheckboxRow} from '../../../ui/layout/ListRow';
import {CardSection} from '../../../ui/layout/Section';

type SupersedeFieldProps = {
  conflicts: DecisionScope['conflicts'];
  entityId: string | null;
  supersededIds: readonly string[];
  onChange: (supersededIds: string[]) => void;
};

/** Offers to decide again the changes that other decisions hold. */
export function SupersedeField({
  conflicts,
  entityId,
  supersededIds,
  onChange,
}: SupersedeFieldProps): ReactNode {
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <CardSection title="Already in the log">
      {conflicts.map(({decision: {id, title, disposition}, changes}) => (
        <CheckboxRow
          key={id}
          title={`Supersede “${title}”`}
          description={`${STATUS_TEXTS[disposition].label} · ${changes.map(change => describeChangeInContext(change, entityId)).join(' · ')}`}
          isChecked={supersededIds.includes(id)}
          onChange={isChecked =>
            onChange(
              isChecked ? [...supersededIds, id] : supersededIds.filter(other => other !== id),
            )
          }
        />
      ))}
    </CardSection>
  );
}
