import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Evidence} from '../domain/schemas';
import {truncateText} from '../domain/text';
import {formatDate} from '../presentation/dateFormatting';
import {useServices} from '../services/ServicesContext';
import {IconButton, LinkButton} from '../ui/controls/Button';
import {CaptionText, Text} from '../ui/controls/Text';
import {Column, Row} from '../ui/layout/flex';
import {SPACING} from '../ui/theme';

const COLLAPSED_TEXT_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 5;

/** Matches the aligned columns of tool output. */
const COLUMN_GAP_PATTERN = /\t| {3}/;

type EvidenceItemProps = {evidence: Evidence; onRemove?: () => void};

/** One row of a `CardList`. */
export function EvidenceItem({evidence, onRemove}: EvidenceItemProps): ReactNode {
  const {text, sourceFile, addedAt} = evidence;
  const {clock} = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText = formatDate(addedAt, clock.getCurrentTime());
  const isToolOutput = COLUMN_GAP_PATTERN.test(text);
  const collapsedText = isToolOutput
    ? text.split('\n', COLLAPSED_LINE_COUNT).join('\n')
    : truncateText(text, COLLAPSED_TEXT_LENGTH);
  const visibleText = isExpanded ? text : collapsedText;

  return (
    <Row align="flex-start">
      <Column gap="xs" isFlexible style={[styles.content, onRemove && styles.contentBeforeButton]}>
        {isToolOutput ? (
          <ScrollView horizontal tabIndex={0}>
            <Text variant="monoSmall" selectable>
              {visibleText}
            </Text>
          </ScrollView>
        ) : (
          <Text variant="secondary" selectable>
            {visibleText}
          </Text>
        )}
        <Row gap="sm">
          <CaptionText isFlexible>
            {sourceFile ? `${dateText} · ${sourceFile}` : dateText}
          </CaptionText>
          {collapsedText !== text && (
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
