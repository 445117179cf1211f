import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Server from 'lucide-react-native/icons/server';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {ReactNode} from 'react';
import type {Broker, ReassignmentGoal} from '../../../domain/schemas';
import {formatNumber} from '../../../presentation/formatting';
import {formatBrokerIds} from '../../../presentation/reassignment/failureText';
import {IconButton} from '../../../ui/controls/Button';
import {CardList} from '../../../ui/layout/Card';
import {ListRow, RowContent} from '../../../ui/layout/ListRow';
import {Section} from '../../../ui/layout/Section';
import {AddBrokersSheet} from './AddBrokersSheet';
import {RemoveBrokersSheet} from './RemoveBrokersSheet';

type BrokerGoalSectionProps = {
  brokers: readonly Broker[];
  goal: ReassignmentGoal;
  /** The number of brokers that growth needs. The section then opens on the question for their ids. */
  newBrokerCount?: number;
  onChange: (fields: Partial<ReassignmentGoal>) => void;
};

export function BrokerGoalSection({
  brokers,
  goal,
  newBrokerCount = 0,
  onChange,
}: BrokerGoalSectionProps): ReactNode {
  const {addedBrokers, removedBrokerIds} = goal;
  const missingCount = newBrokerCount - addedBrokers.length;
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | null>(
    missingCount > 0 ? 'add' : null,
  );

  return (
    <Section title="Brokers">
      <CardList>
        <ListRow
          icon={CirclePlus}
          title="Add brokers"
          description={
            missingCount > 0
              ? `Growth needs ${formatNumber(missingCount)} more`
              : 'New ones, by id and rack'
          }
          onPress={() => setOpenSheet('add')}
        />
        {addedBrokers.map(broker => (
          <RowContent
            key={broker.id}
            icon={Server}
            title={`New broker ${broker.id}`}
            description={broker.rack ?? undefined}
            trailing={
              <IconButton
                icon={X}
                color="muted"
                label={`Do not add broker ${broker.id}`}
                onPress={() =>
                  onChange({addedBrokers: addedBrokers.filter(other => other !== broker)})
                }
              />
            }
          />
        ))}
        <ListRow
          icon={CircleMinus}
          title="Remove brokers"
          description={
            removedBrokerIds.length === 0 ? 'None' : `Empties ${formatBrokerIds(removedBrokerIds)}`
          }
          onPress={() => setOpenSheet('remove')}
        />
      </CardList>
      {openSheet === 'add' && (
        <AddBrokersSheet
          brokers={[...brokers, ...addedBrokers]}
          suggestedCount={Math.max(1, missingCount)}
          onAdd={newBrokers => onChange({addedBrokers: [...addedBrokers, ...newBrokers]})}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'remove' && (
        <RemoveBrokersSheet
          brokers={brokers}
          removedIds={removedBrokerIds}
          onChange={ids => onChange({removedBrokerIds: ids})}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
}
