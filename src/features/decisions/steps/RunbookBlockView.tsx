import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {buildText} from '../../../exporters/runbook/blocks';
import type {RichText, RunbookBlock, RunbookFile} from '../../../exporters/runbook/types';
import {useServices} from '../../../services/ServicesContext';
import {LinkButton} from '../../../ui/controls/Button';
import {CodeBlock} from '../../../ui/controls/CodeBlock';
import {NameText, Text} from '../../../ui/controls/Text';
import type {TextProps} from '../../../ui/controls/Text';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {Card} from '../../../ui/layout/Card';
import {Row} from '../../../ui/layout/flex';
import {SPACING} from '../../../ui/theme';

export function RichTextView({text, ...textProps}: TextProps & {text: RichText}): ReactNode {
  return (
    <Text variant="secondary" {...textProps}>
      {text.map((span, index) =>
        span.isCode ? (
          <Text
            key={index}
            variant={textProps.variant === 'bodyStrong' ? 'mono' : 'monoSmall'}
            color={textProps.color}
          >
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

function AttachedFile({file}: {file: RunbookFile}): ReactNode {
  const {shareService} = useServices();
  const {runAction} = useAsyncAction('Could not share the file', () =>
    shareService.shareFiles('runbook', [file]),
  );
  return (
    <Card>
      <Row gap="sm" style={styles.file}>
        <NameText variant="monoSmall" isFlexible>
          {file.fileName}
        </NameText>
        <LinkButton
          label="Share"
          accessibilityLabel={`Share ${file.fileName}`}
          onPress={runAction}
        />
      </Row>
    </Card>
  );
}

export function RunbookBlockView({block}: {block: RunbookBlock}): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <RichTextView text={block.text} />;
    case 'list':
      return block.items.map((item, index) => (
        <RichTextView key={index} text={buildText`• ${item}`} />
      ));
    case 'commands':
      return block.commands.map((command, index) => <CodeBlock key={index} text={command} />);
    case 'listing':
      return <CodeBlock text={block.text} />;
    case 'file':
      return <AttachedFile file={block.file} />;
  }
}

const styles = StyleSheet.create({file: {paddingHorizontal: SPACING.md}});
