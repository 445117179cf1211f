import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {findActiveThrottle} from '../domain/decisions/changeStatus';
import type {DecisionLookup} from '../domain/decisions/decisionLookup';
import {listHeldChanges} from '../domain/decisions/decisionStatus';
import {getChangeKey} from '../domain/decisions/entityChanges';
import type {Decision} from '../domain/schemas';
import {formatDate} from '../presentation/dateFormatting';
import {describeChangeInContext} from '../presentation/decisions/changeText';
import {STATUS_TEXTS, summarizeDecisionStatuses} from '../presentation/decisions/decisionText';
import {useServices} from '../services/ServicesContext';
import {Badge} from '../ui/controls/Badge';
import {Icon} from '../ui/controls/Icon';
import {MutedText, NameText, Text} from '../ui/controls/Text';
import {Touchable} from '../ui/controls/Touchable';
import {Card} from '../ui/layout/Card';
import {Column, Row} from '../ui/layout/flex';
import {CheckboxMark} from '../ui/layout/ListRow';
import {SPACING, useIsLargeText} from '../ui/theme';
import {ENTITY_ICONS} from './entityIcons';
import {StatusBadge} from './StatusBadge';

const THROTTLE_LABEL = 'Throttle not lifted';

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
  const statuses = summarizeDecisionStatuses(decision, lookup);
  const hasActiveThrottle = findActiveThrottle(decision) !== undefined;
  const entityName = hidesEntity ? null : decision.entityName;
  const ownerText = describeOwner(decision, clock.getCurrentTime());
  const labelParts = [
    decision.title,
    entityName,
    STATUS_TEXTS[decision.disposition].label,
    ...statuses.map(({label}) => label),
    hasActiveThrottle && THROTTLE_LABEL,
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
            {isSelected !== undefined &&
              listHeldChanges(decision).map(change => (
                <Text key={getChangeKey(change)} variant="secondary">
                  {describeChangeInContext(change, decision.entityId)}
                </Text>
              ))}
            <Row gap="sm" isWrapping style={styles.badges}>
              <StatusBadge status={decision.disposition} />
              <MutedText numberOfLines={1} ellipsizeMode="middle" isCompact>
                {ownerText}
              </MutedText>
              {statuses.map(summary => (
                <StatusBadge key={summary.status} {...summary} />
              ))}
              {hasActiveThrottle && (
                <Badge label={THROTTLE_LABEL} tone="medium" icon={TriangleAlert} />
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
