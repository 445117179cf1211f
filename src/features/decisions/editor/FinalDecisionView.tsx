import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {
  getChangeState,
  isRunnable,
  listDecisionStates,
} from '../../../domain/decisions/changeStatus';
import {findProposer} from '../../../domain/decisions/decisionScope';
import {listHeldChanges} from '../../../domain/decisions/decisionStatus';
import {isEntityRemoved} from '../../../domain/decisions/entities';
import {findCurrentProposal} from '../../../domain/decisions/entityChanges';
import {listTextDifferences} from '../../../domain/decisions/textDifferences';
import type {Decision} from '../../../domain/schemas';
import {formatDateTime} from '../../../presentation/dateFormatting';
import {describeTextDifference} from '../../../presentation/decisions/changeText';
import {
  STATUS_TEXTS,
  summarizeDecisionStatuses,
} from '../../../presentation/decisions/decisionText';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {StatusBadge} from '../../../records/StatusBadge';
import {useServices} from '../../../services/ServicesContext';
import type {WorkspaceQueries} from '../../../store/types';
import {Button} from '../../../ui/controls/Button';
import {Icon} from '../../../ui/controls/Icon';
import {CaptionText, MutedText, Text} from '../../../ui/controls/Text';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {Banner} from '../../../ui/layout/Banner';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Card} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {DecisionSteps} from '../steps/DecisionSteps';
import {LiftThrottleSection} from '../steps/LiftThrottleSection';
import {ChangesSection} from './ChangesSection';
import {DeleteDecisionButton} from './DeleteDecisionButton';
import {LinkedEvidence} from './LinkedEvidence';
import {Dependencies, RelatedChanges} from './RelatedChanges';

type FinalDecisionViewProps = {decision: Decision; queries: WorkspaceQueries};

function DecisionSummary({decision, queries}: FinalDecisionViewProps): ReactNode {
  const now = useServices().clock.getCurrentTime();
  const {title, rationale, entityType, entityName, disposition, owner, decidedAt} = decision;
  return (
    <Card isPadded>
      <Column gap="xs">
        <Text role="heading" variant="heading" selectable>
          {title}
        </Text>
        {entityType !== null && entityName !== null && (
          <Row gap="sm">
            <Icon icon={ENTITY_ICONS[entityType]} size={14} />
            <Text variant="monoSmall" color="muted" isFlexible>
              {entityName}
            </Text>
          </Row>
        )}
      </Column>
      <Row gap="sm" isWrapping>
        <StatusBadge status={disposition} />
        {summarizeDecisionStatuses(decision, queries).map(summary => (
          <StatusBadge key={summary.status} {...summary} />
        ))}
        <MutedText>
          {decidedAt === null ? owner : `${owner} · ${formatDateTime(decidedAt, now)}`}
        </MutedText>
      </Row>
      {rationale !== '' && <Text selectable>{rationale}</Text>}
      <Row gap="sm">
        <Icon icon={Lock} size={14} />
        <CaptionText isFlexible>This decision is final</CaptionText>
      </Row>
    </Card>
  );
}

/** The read-only form of an accepted or rejected decision. */
export function FinalDecisionView({decision, queries}: FinalDecisionViewProps): ReactNode {
  const navigation = useAppNavigation();
  const leaveScreen = useDiscardConfirmation(false);
  const {entityType, entityId, disposition} = decision;
  const states = listDecisionStates(decision, queries);
  const hasSteps = states.some(isRunnable);
  const [heldChange] = listHeldChanges(decision);
  const textDifferences = listTextDifferences(decision);
  const replacements = states
    .filter(({status}) => status === 'outdated' || status === 'superseded')
    .flatMap(({change}) => findCurrentProposal(change, queries) ?? [])
    .map(change => getChangeState(change, queries));

  function logNewDecision(): void {
    // The decision of a deleted group can still hold a change to its topic.
    const entity = isEntityRemoved(decision, queries)
      ? heldChange && findProposer(heldChange, queries)
      : {entityType, entityId};
    navigation.replace('DecisionEditor', {entity, supersededId: decision.id});
  }

  const header = (
    <Header title="Decision" overline={queries.getWorkspace().name}>
      <DeleteDecisionButton decision={decision} onDeleted={leaveScreen} />
    </Header>
  );
  const footer = (
    <ButtonRow>
      <Button
        label={heldChange ? 'Decide again' : 'Log new decision'}
        variant={replacements.length > 0 && !hasSteps ? 'primary' : 'secondary'}
        onPress={logNewDecision}
      />
      {hasSteps && <Button label="Export" onPress={() => navigation.navigate('Export')} />}
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <DecisionSummary decision={decision} queries={queries} />
        {textDifferences.length > 0 && (
          <Banner
            tone="medium"
            title="Changed after this text was written"
            message={textDifferences.map(describeTextDifference).join(' ')}
          />
        )}
        {entityId !== null && (
          <ChangesSection
            title={`${STATUS_TEXTS[disposition].label} changes`}
            decision={decision}
            queries={queries}
          />
        )}
        <RelatedChanges
          title="Proposed now"
          states={replacements}
          note="This decision does not cover these."
          lookup={queries}
        />
        {heldChange && <Dependencies decision={decision} lookup={queries} />}
        <DecisionSteps decision={decision} />
        <LiftThrottleSection decision={decision} />
        {entityId !== null && queries.getFinding(entityId) && (
          <LinkedEvidence entityId={entityId} />
        )}
      </ScrollContent>
    </Screen>
  );
}
