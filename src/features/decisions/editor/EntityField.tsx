import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {listChangesInScope} from '../../../domain/decisions/decisionScope';
import {findEntityName, isEntityRemoved} from '../../../domain/decisions/entities';
import type {EntityLink} from '../../../domain/decisions/entities';
import type {Finding} from '../../../domain/findings/findings';
import type {Decision} from '../../../domain/schemas';
import type {EntityLookup} from '../../../domain/workspace/workspaceData';
import {ENTITY_TYPE_LABELS, STATUS_TEXTS} from '../../../presentation/decisions/decisionText';
import {formatCount} from '../../../presentation/formatting';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {ScoreBadge} from '../../../records/risk';
import type {WorkspaceQueries} from '../../../store/types';
import {CodeBlock} from '../../../ui/controls/CodeBlock';
import {Field, SelectButton} from '../../../ui/forms/fields';
import {Column} from '../../../ui/layout/flex';
import {ListRow} from '../../../ui/layout/ListRow';
import {PickerSheet} from '../../../ui/overlays/PickerSheet';
import {SPACING} from '../../../ui/theme';

const LABEL = 'Topic or group';

/** The button truncates a longer name at 320 pt, so it is shown in full unless the title has it. */
const MAX_BUTTON_NAME_LENGTH = 28;

type EntityFieldProps = {
  decision: Decision;
  queries: WorkspaceQueries;
  onChange: (link: EntityLink) => void;
};

function describeEntity({entityType, id}: Finding, lookup: EntityLookup): string {
  const typeLabel = ENTITY_TYPE_LABELS[entityType];
  const changeCount = listChangesInScope({entityType, entityId: id}, lookup).length;
  return changeCount === 0
    ? typeLabel
    : `${typeLabel} · ${formatCount(changeCount, 'proposed change')}`;
}

export function EntityField({decision, queries, onChange}: EntityFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = findEntityName(decision, queries);
  const isRemoved = isEntityRemoved(decision, queries);
  const fullName =
    name !== null && name.length > MAX_BUTTON_NAME_LENGTH && !decision.title.includes(name)
      ? name
      : undefined;

  function unlinkEntity(): void {
    setIsPickerOpen(false);
    onChange({entityType: null, entityId: null});
  }

  return (
    <Field
      label={LABEL}
      hint={
        isRemoved
          ? `${decision.entityName ?? 'It'} was deleted. You can link another one.`
          : undefined
      }
    >
      <SelectButton
        label={LABEL}
        value={name}
        placeholder={isRemoved ? STATUS_TEXTS.entityRemoved.label : 'Not linked'}
        isName
        onPress={() => setIsPickerOpen(true)}
      />
      {fullName !== undefined && (
        <Column style={styles.fullName}>
          <CodeBlock text={fullName} hasCopyButton={false} />
        </Column>
      )}
      {isPickerOpen && (
        <PickerSheet
          title="Link a topic or group"
          noun="topics and groups"
          items={queries.listReviewFindings()}
          selectedId={decision.entityId}
          getDetails={item => ({
            icon: ENTITY_ICONS[item.entityType],
            description: describeEntity(item, queries),
            trailing: <ScoreBadge score={item.risk.score} hasAlerts={item.alerts.length > 0} />,
          })}
          listHeader={
            <ListRow
              title="No topic or group"
              icon={Unlink}
              trailing={null}
              onPress={unlinkEntity}
            />
          }
          onSelect={item => onChange({entityType: item.entityType, entityId: item.id})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({fullName: {paddingTop: SPACING.sm}});
