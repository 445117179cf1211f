import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {findConflictingDecision, listDecisionChanges} from '../domain/decisions/decisionCoverage';
import type {DecisionLookup} from '../domain/decisions/decisionCoverage';
import {findDecisionEntityName} from '../domain/decisions/decisionLog';
import {getDecisionStatus} from '../domain/decisions/decisionStatus';
import type {Decision} from '../domain/schemas';
import {formatDate} from '../presentation/dateFormatting';
import {describeChange} from '../presentation/decisions/changeText';
import {DECISION_STATUS_LABELS, DISPOSITION_LABELS} from '../presentation/decisions/decisionText';
import {useServices} from '../services/ServicesContext';
import {Badge} from '../ui/controls/Badge';
import {Icon} from '../ui/controls/Icon';
import {NameText, Text} from '../ui/controls/Text';
import {Touchable} from '../ui/controls/Touchable';
import {Card} from '../ui/layout/Card';
import {Column, Row} from '../ui/layout/flex';
import {CheckboxMark} from '../ui/layout/ListRow';
import {SPACING, useIsLargeText} from '../ui/theme';
import {DispositionBadge} from './DispositionBadge';
import {ENTITY_ICONS} from './entityIcons';

type DecisionCardProps = {
  decision: Decision;
  lookup: DecisionLookup;
  /** When defined, the card is a checkbox and lists the changes, which its title may not match. */
  isSelected?: boolean;
  /** Omits the name of the topic or group, for a list in that record's editor. */
  hidesEntity?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

function describeOwner({owner, decidedAt}: Decision, now: Date): string {
  const ownerText = owner === '' ? 'Needs an owner' : owner;
  return decidedAt === null ? ownerText : `${ownerText} · ${formatDate(decidedAt, now)}`;
}

export function DecisionCard({
  decision,
  lookup,
  isSelected,
  hidesEntity = false,
  onPress,
  onLongPress,
}: DecisionCardProps): ReactNode {
  const {clock} = useServices();
  const isLargeText = useIsLargeText();
  const status = getDecisionStatus(decision, lookup);
  const isSuperseded =
    status === 'current' &&
    findConflictingDecision(decision.decidedChanges ?? [], decision.disposition, lookup) !== null;
  const statusLabel = isSuperseded ? 'Superseded' : DECISION_STATUS_LABELS[status];
  const entityName = hidesEntity ? null : findDecisionEntityName(decision, lookup);
  const ownerText = describeOwner(decision, clock.getCurrentTime());
  const labelParts = [
    decision.title,
    entityName,
    DISPOSITION_LABELS[decision.disposition],
    statusLabel,
    ownerText,
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <Card>
        <Row gap="md" style={styles.content}>
          <Column isFlexible gap="xs">
            <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 3}>
              {decision.title}
            </Text>
            {decision.entityType !== null && entityName !== null && (
              <Row style={styles.entity}>
                <Icon icon={ENTITY_ICONS[decision.entityType]} size={14} />
                <NameText variant="monoSmall" color="muted">
                  {entityName}
                </NameText>
              </Row>
            )}
            {status === 'entityRemoved' && (
              <Row style={styles.entity}>
                <Icon icon={Unlink} size={14} />
                <Text variant="secondary" color="muted">
                  {statusLabel}
                </Text>
              </Row>
            )}
            {isSelected !== undefined &&
              listDecisionChanges(decision, lookup).map(change => (
                <Text key={change.field} variant="secondary">
                  {describeChange(change)}
                </Text>
              ))}
            <Row gap="sm" isWrapping style={styles.badges}>
              <DispositionBadge disposition={decision.disposition} />
              <Text
                variant="secondary"
                color="muted"
                numberOfLines={1}
                ellipsizeMode="middle"
                isCompact
              >
                {ownerText}
              </Text>
              {status === 'changedSinceApproval' && (
                <Badge label={statusLabel} tone="high" icon={TriangleAlert} />
              )}
              {isSuperseded && <Badge label={statusLabel} tone="medium" icon={TriangleAlert} />}
              {status === 'applied' && (
                <Badge label={statusLabel} tone="neutral" icon={CheckCheck} />
              )}
            </Row>
          </Column>
          {isSelected !== undefined && <CheckboxMark isChecked={isSelected} />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {marginBottom: SPACING.md},
  content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  entity: {gap: 6},
  badges: {marginTop: SPACING.xs},
});
