import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Gavel from 'lucide-react-native/icons/gavel';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RISK_BANDS} from '../../domain/findings/risk';
import {formatAge} from '../../presentation/dateFormatting';
import {formatCount, formatList, formatNumber} from '../../presentation/formatting';
import {ENTITY_ICONS} from '../../records/entityIcons';
import {ShareBar} from '../../records/risk';
import type {WorkspaceSummary} from '../../store/types';
import {Badge} from '../../ui/controls/Badge';
import {IconButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import type {IconComponent} from '../../ui/controls/Icon';
import {MutedText, Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Card} from '../../ui/layout/Card';
import {Column, Row} from '../../ui/layout/flex';
import {SPACING} from '../../ui/theme';

type WorkspaceCardProps = {
  workspace: WorkspaceSummary;
  now: Date;
  onOpen: () => void;
  onOpenMenu: () => void;
};

export function WorkspaceCard({workspace, now, onOpen, onOpenMenu}: WorkspaceCardProps): ReactNode {
  const {name, topicCount, groupCount, openDecisionCount, bandCounts} = workspace;
  const highestBand = RISK_BANDS.find(band => band !== 'low' && bandCounts[band] > 0);
  const riskText = highestBand ? `${formatNumber(bandCounts[highestBand])} ${highestBand}` : '';
  const bandSegments = RISK_BANDS.map(band => ({count: bandCounts[band], label: band, tone: band}));
  const updatedText = `Updated ${formatAge(workspace.updatedAt, now)}`;
  const countsText = formatList([
    formatCount(topicCount, 'topic'),
    formatCount(groupCount, 'group'),
    formatCount(openDecisionCount, 'open decision'),
  ]);

  return (
    <Card>
      <Touchable
        aria-label={`Open ${name}`}
        accessibilityHint={`${updatedText}. ${countsText}. ${riskText}`}
        onPress={onOpen}
        style={styles.content}
      >
        <Column>
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {name}
          </Text>
          <Row gap="sm" justify="space-between" isWrapping>
            <MutedText>{updatedText}</MutedText>
            {highestBand && <Badge label={riskText} tone={highestBand} />}
          </Row>
        </Column>
        <ShareBar segments={bandSegments} />
        <Row isWrapping style={styles.counts}>
          <RecordCount icon={ENTITY_ICONS.topic} count={topicCount} noun="topic" />
          <RecordCount icon={ENTITY_ICONS.group} count={groupCount} noun="group" />
          <RecordCount icon={Gavel} count={openDecisionCount} noun="open" plural="open" />
        </Row>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisVertical}
          label={`Actions for ${name}`}
          color="muted"
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

type RecordCountProps = {icon: IconComponent; count: number; noun: string; plural?: string};

function RecordCount({icon, count, noun, plural = `${noun}s`}: RecordCountProps): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={15} />
      <MutedText>
        <Text variant="secondaryStrong">{formatNumber(count)}</Text> {count === 1 ? noun : plural}
      </MutedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, gap: SPACING.md},
  title: {paddingRight: 28, paddingBottom: SPACING.xs},
  counts: {columnGap: SPACING.lg, rowGap: SPACING.xs},
  menuButton: {position: 'absolute', top: 6, right: 2},
});
