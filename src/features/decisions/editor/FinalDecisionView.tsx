import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {getDecisionStatus} from '../../../domain/decisions/decisionStatus';
import {listEntityChanges} from '../../../domain/decisions/entityChanges';
import type {Decision} from '../../../domain/schemas';
import {formatDateTime} from '../../../presentation/dateFormatting';
import {DISPOSITION_LABELS} from '../../../presentation/decisions/decisionText';
import {DispositionBadge} from '../../../records/DispositionBadge';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {useServices} from '../../../services/ServicesContext';
import type {WorkspaceQueries} from '../../../store/types';
import {Button} from '../../../ui/controls/Button';
import {Icon} from '../../../ui/controls/Icon';
import {Text} from '../../../ui/controls/Text';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Card} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {Header} from '../../../ui/layout/Header';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {ChangesSection} from './ChangesSection';
import {DeleteDecisionButton} from './DeleteDecisionButton';
import {LinkedEvidence} from './LinkedEvidence';
import {OtherDecisionBanner} from './OtherDecisionBanner';
import {StatusBanner} from './StatusBanner';

type FinalDecisionViewProps = {decision: Decision; queries: WorkspaceQueries};

/** The read-only form of an accepted or rejected decision. */
export function FinalDecisionView({decision, queries}: FinalDecisionViewProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useServices().clock.getCurrentTime();
  const leaveScreen = useDiscardConfirmation(false);
  const {title, rationale, entityId, disposition, owner, decidedAt} = decision;
  const status = getDecisionStatus(decision, queries);
  const finding = entityId === null ? undefined : queries.getFinding(entityId);
  const decidedChanges = decision.decidedChanges ?? [];
  const proposedChanges = finding ? listEntityChanges(finding.entityType, finding.id, queries) : [];
  const isPending = status === 'current' && proposedChanges.length > 0;
  const isReadyToExport = isPending && disposition === 'accepted';

  function logNewDecision(): void {
    navigation.replace(
      'DecisionEditor',
      finding && {entity: {entityType: finding.entityType, entityId: finding.id}},
    );
  }

  const header = (
    <Header title="Decision" overline={queries.getWorkspace().name}>
      <DeleteDecisionButton decision={decision} onDeleted={leaveScreen} />
    </Header>
  );
  const footer = (
    <ButtonRow>
      <Button
        label="Log new decision"
        variant={isReadyToExport ? 'secondary' : 'primary'}
        onPress={logNewDecision}
      />
      {isReadyToExport && <Button label="Export" onPress={() => navigation.navigate('Export')} />}
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <Card isPadded>
          <Column gap="xs">
            <Text role="heading" variant="heading" selectable>
              {title}
            </Text>
            {finding && (
              <Row gap="sm">
                <Icon icon={ENTITY_ICONS[finding.entityType]} size={14} />
                <Text variant="monoSmall" color="muted" isFlexible>
                  {finding.name}
                </Text>
              </Row>
            )}
          </Column>
          <Row gap="sm" isWrapping>
            <DispositionBadge disposition={disposition} />
            <Text variant="secondary" color="muted">
              {decidedAt === null ? owner : `${owner} · ${formatDateTime(decidedAt, now)}`}
            </Text>
          </Row>
          {rationale !== '' && <Text selectable>{rationale}</Text>}
        </Card>
        <StatusBanner status={status} isAccepted={disposition === 'accepted'} />
        {status !== 'applied' && (
          <OtherDecisionBanner decision={decision} changes={proposedChanges} lookup={queries} />
        )}
        {entityId !== null && (
          <ChangesSection
            title={`${DISPOSITION_LABELS[disposition]} changes`}
            changes={decidedChanges}
            finding={status === 'changedSinceApproval' ? undefined : finding}
            queries={queries}
            showsEffects={isPending}
          />
        )}
        {status === 'changedSinceApproval' && (
          <ChangesSection
            title="Proposed now"
            changes={proposedChanges}
            finding={finding}
            queries={queries}
            showsEffects
          />
        )}
        {finding && <LinkedEvidence entityId={finding.id} />}
      </ScrollContent>
    </Screen>
  );
}
