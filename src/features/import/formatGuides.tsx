import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_RECORD_COUNT,
  MAX_WORKSPACE_FILE_BYTES,
} from '../../domain/limits';
import type {EntityType, ImportKind} from '../../domain/schemas';
import {FORMAT_COMMANDS} from '../../importers/formats/formatCommands';
import type {FormatCommand} from '../../importers/formats/formatCommands';
import {SPREADSHEET_FIELDS} from '../../importers/formats/spreadsheet/fields';
import {formatBytes, formatNumber} from '../../presentation/formatting';
import {CodeBlock} from '../../ui/controls/CodeBlock';
import {Text} from '../../ui/controls/Text';
import {CardList} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';
import {Section} from '../../ui/layout/Section';
import {SPACING} from '../../ui/theme';

const GROUP_OUTPUT_KINDS: ImportKind[] = ['groupsDescribe', 'rpkGroupDescribe', 'kafkaExporter'];

type FormatItemProps = {label: string; description?: string; code?: string};

function FormatItem({label, description, code}: FormatItemProps): ReactNode {
  return (
    <Column gap="sm" style={styles.item}>
      <Column>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
      </Column>
      {code !== undefined && <CodeBlock text={code} />}
    </Column>
  );
}

function formatHeaders(entityType: EntityType): string {
  return SPREADSHEET_FIELDS[entityType]
    .filter(field => !field.isExtra)
    .map(field => field.header)
    .join(', ');
}

export function WorkspaceFileGuide(): ReactNode {
  return (
    <Section title={`A whole workspace · up to ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}`}>
      <CardList>
        <FormatItem label="Workspace JSON" description="A backup, or a colleague’s export." />
      </CardList>
    </Section>
  );
}

export function FileFormatGuide(): ReactNode {
  return (
    <Section
      title={`Files · up to ${formatBytes(MAX_IMPORT_BYTES)} and ${formatNumber(MAX_IMPORT_RECORD_COUNT)} rows`}
    >
      <CardList>
        <FormatItem
          label="Topics CSV"
          description="A new topic needs the first two columns."
          code={formatHeaders('topic')}
        />
        <FormatItem
          label="Groups CSV"
          description="A new group needs the first two. Rates are msgs/s."
          code={formatHeaders('group')}
        />
        <FormatItem
          label="Planning JSON"
          description="The same fields. Assumptions are optional."
          code={'{"topics": […], "groups": […], "assumptions": {…}}'}
        />
        <FormatItem label="Kafbat UI CSV" description="The topics export, as it is." />
      </CardList>
    </Section>
  );
}

/** Has no card, so that a command's lines fit on a narrow phone. */
function CommandList({formats}: {formats: readonly FormatCommand[]}): ReactNode {
  return (
    <Column gap="xs">
      {formats.map(({kind, label, command}) => (
        <Section key={kind} title={label}>
          <CodeBlock text={command} />
        </Section>
      ))}
    </Column>
  );
}

export function ToolCommandGuide(): ReactNode {
  return (
    <Column>
      <Text role="heading" variant="heading" style={styles.heading}>
        Or paste a command’s output
      </Text>
      <CommandList formats={FORMAT_COMMANDS} />
    </Column>
  );
}

export function GroupCommandGuide(): ReactNode {
  return (
    <CommandList formats={FORMAT_COMMANDS.filter(({kind}) => GROUP_OUTPUT_KINDS.includes(kind))} />
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.md},
  item: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
