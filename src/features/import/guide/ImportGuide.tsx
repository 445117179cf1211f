import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_RECORD_COUNT,
  MAX_TOOL_OUTPUT_BYTES,
  MAX_WORKSPACE_FILE_BYTES,
} from '../../../domain/limits';
import {attachUnits} from '../../../domain/text';
import type {ImportNeed} from '../../../importers/formats/types';
import type {ParsedRecords} from '../../../importers/types';
import {formatBytes, formatNumber} from '../../../presentation/formatting';
import {CodeBlock} from '../../../ui/controls/CodeBlock';
import {FilterChips} from '../../../ui/controls/FilterChips';
import {CaptionText, Text} from '../../../ui/controls/Text';
import {Column, Row} from '../../../ui/layout/flex';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';
import type {ImportTarget} from '../ImportTarget';
import {listGuideSources} from './importSources';
import {listNeedStatuses} from './needStatus';
import {NEED_DETAILS, NeedTile} from './NeedTile';

const NO_RECORDS: ParsedRecords = {
  kind: 'none',
  topics: [],
  groups: [],
  rowErrors: [],
  warnings: [],
};

const BACKUP_TEXT = `Workspace JSON works here too, up to ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`;

const LIMITS_TEXT =
  `A spreadsheet can have ${formatBytes(MAX_IMPORT_BYTES)} and ${formatNumber(MAX_IMPORT_RECORD_COUNT)} rows. ` +
  `Tool output and metrics can have ${formatBytes(MAX_TOOL_OUTPUT_BYTES)}, also as zip or gzip.`;

function SourcePicker({need}: {need: ImportNeed}): ReactNode {
  const sources = listGuideSources(need);
  const [selectedKind, setSelectedKind] = useState(sources[0]?.kind ?? '');
  const source = sources.find(({kind}) => kind === selectedKind);
  return (
    <Section title={NEED_DETAILS[need].purpose}>
      <Column gap="sm">
        <FilterChips
          options={sources.map(({kind, label}) => ({value: kind, label}))}
          value={selectedKind}
          onChange={setSelectedKind}
        />
        {source?.instructions !== undefined && (
          <Text variant="secondary" style={styles.note}>
            {source.instructions}
          </Text>
        )}
        {source?.code !== undefined && <CodeBlock key={source.kind} text={source.code} />}
      </Column>
    </Section>
  );
}

/** Shows what the workspace has and lacks, and how to get each kind of data. */
export function ImportGuide({target}: {target: ImportTarget}): ReactNode {
  const statuses = useMemo(() => listNeedStatuses(target.getResidentData(NO_RECORDS)), [target]);
  const [need, setNeed] = useState(
    target.need ?? statuses.find(status => status.isLacking)?.need ?? 'topics',
  );
  return (
    <>
      <Section title="What do you need?">
        <Row role="radiogroup" aria-label="Data to import" gap="sm" align="stretch" isWrapping>
          {statuses.map(status => (
            <NeedTile
              key={status.need}
              status={status}
              isSelected={status.need === need}
              onPress={() => setNeed(status.need)}
            />
          ))}
        </Row>
      </Section>
      <SourcePicker key={need} need={need} />
      <CaptionText style={styles.note}>
        {attachUnits(target.isNewWorkspace ? `${BACKUP_TEXT} ${LIMITS_TEXT}` : LIMITS_TEXT)}
      </CaptionText>
    </>
  );
}

/** Shows every command at once, because an incident leaves no time to look for one. */
export function LagCommandGuide(): ReactNode {
  return (
    <Column gap="xs">
      {listGuideSources('lag').map(
        ({kind, label, code, isCommand}) =>
          isCommand &&
          code !== undefined && (
            <Section key={kind} title={label}>
              <CodeBlock text={code} />
            </Section>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({note: {paddingHorizontal: SPACING.xs}});
