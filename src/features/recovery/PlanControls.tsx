import type {ReactNode} from 'react';
import {listChangedFields, PLAN_FIELDS} from '../../domain/recovery/planValues';
import type {PlanField} from '../../domain/recovery/planValues';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {CardList} from '../../ui/layout/Card';
import {Section} from '../../ui/layout/Section';
import type {ControlScale} from './controlScales';
import {PlanControl} from './PlanControl';
import type {TypedEntry} from './PlanControl';

type PlanControlsProps = {
  plan: RecoveryPlan;
  currentPlan: RecoveryPlan;
  scales: Record<PlanField, ControlScale>;
  hasUnsavedEdits: boolean;
  typedEntry: TypedEntry | null;
  onChange: (plan: RecoveryPlan, isDragging?: boolean) => void;
  onTypedEntryChange: (entry: TypedEntry | null) => void;
};

export function PlanControls({
  plan,
  currentPlan,
  scales,
  hasUnsavedEdits,
  typedEntry,
  onChange,
  onTypedEntryChange,
}: PlanControlsProps): ReactNode {
  const changeField = useStableCallback((field: PlanField, value: number, isDragging?: boolean) =>
    onChange({...plan, [field]: value}, isDragging),
  );
  const isCurrentPlan = listChangedFields(plan, currentPlan).length === 0;
  const savedStatus = isCurrentPlan ? 'current values' : 'saved as proposed';
  return (
    <Section
      title={`Plan · ${hasUnsavedEdits ? 'not saved' : savedStatus}`}
      action={isCurrentPlan ? undefined : {label: 'Reset', onPress: () => onChange(currentPlan)}}
    >
      <CardList>
        {PLAN_FIELDS.map(field => (
          <PlanControl
            key={field}
            field={field}
            value={plan[field]}
            currentValue={currentPlan[field]}
            scale={scales[field]}
            typedEntry={typedEntry?.field === field ? typedEntry : null}
            onChange={changeField}
            onTypedEntryChange={onTypedEntryChange}
          />
        ))}
      </CardList>
    </Section>
  );
}
