import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {formatDate} from '../../domain/dateFormatting';
import type {Evidence} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {useServices} from '../../services/ServicesContext';
import {IconButton, LinkButton} from '../Button';
import {Column, Row} from '../layout';
import {Text} from '../Text';
import {SPACING} from '../theme';

const COLLAPSED_TEXT_LENGTH = 200;

/** Matches the aligned columns of tool output. */
const COLUMN_GAP_PATTERN = /\t| {3}/;

type EvidenceItemProps = {evidence: Evidence; onRemove?: () => void};

/** One row of a `CardList`. */
export function EvidenceItem({evidence, onRemove}: EvidenceItemProps): ReactNode {
  const {text, sourceFile, addedAt} = evidence;
  const {clock} = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText = formatDate(addedAt, clock.getCurrentTime());

  return (
    <Row align="flex-start">
      <Column gap="xs" isFlexible style={[styles.content, onRemove && styles.contentBeforeButton]}>
        <Text variant={COLUMN_GAP_PATTERN.test(text) ? 'monoSmall' : 'secondary'} selectable>
          {isExpanded ? text : truncateText(text, COLLAPSED_TEXT_LENGTH)}
        </Text>
        <Row gap="sm">
          <Text variant="caption" color="muted" isFlexible>
            {sourceFile ? `${dateText} · ${sourceFile}` : dateText}
          </Text>
          {text.length > COLLAPSED_TEXT_LENGTH && (
            <LinkButton
              label={isExpanded ? 'Show less' : 'Show all'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      </Column>
      {onRemove && (
        <IconButton
          icon={X}
          label={`Remove evidence: ${truncateText(text, 40)}`}
          color="muted"
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  contentBeforeButton: {paddingRight: 0},
});
