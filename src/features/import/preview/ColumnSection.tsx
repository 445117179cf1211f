import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MappedColumn} from '../../../importers/formats/spreadsheet/columnMapping';
import {KEY_FIELD_NAMES, SPREADSHEET_FIELDS} from '../../../importers/formats/spreadsheet/fields';
import type {FieldName, SpreadsheetField} from '../../../importers/formats/spreadsheet/fields';
import type {
  SpreadsheetOptions,
  SpreadsheetTable,
} from '../../../importers/formats/spreadsheet/parseSpreadsheet';
import {SegmentedControl} from '../../../ui/controls/SegmentedControl';
import {MutedText} from '../../../ui/controls/Text';
import {CardList} from '../../../ui/layout/Card';
import {Section} from '../../../ui/layout/Section';
import {SPACING} from '../../../ui/theme';
import {formatNames} from '../importText';
import {ColumnRow} from './ColumnRow';

const ENTITY_TYPE_OPTIONS = [
  {value: 'topic', label: 'Topics CSV'},
  {value: 'group', label: 'Groups CSV'},
] as const;

type ColumnSectionProps = {
  table: SpreadsheetTable;
  onChange: (options: SpreadsheetOptions) => void;
};

function listUnusedHeaders({headers, columnMapping}: SpreadsheetTable): string[] {
  const usedIndexes = Object.values(columnMapping).map(column => column.columnIndex);
  return headers.filter((header, index) => header !== '' && !usedIndexes.includes(index));
}

/** Returns true if the key column is matched, and so is a field that the other kind of file lacks. */
function isKindEvident({entityType, columnMapping}: SpreadsheetTable): boolean {
  const keyFieldName = KEY_FIELD_NAMES[entityType];
  const otherFields = SPREADSHEET_FIELDS[entityType === 'topic' ? 'group' : 'topic'];
  return (
    keyFieldName in columnMapping &&
    Object.keys(columnMapping).some(
      name => name !== keyFieldName && !otherFields.some(field => field.name === name),
    )
  );
}

/** While collapsed, it shows the key field and the fields that need or received a choice. */
export function ColumnSection({table, onChange}: ColumnSectionProps): ReactNode {
  const {entityType, columnMapping} = table;
  const keyFieldName = KEY_FIELD_NAMES[entityType];
  const [isExpanded, setIsExpanded] = useState(false);
  // Only the first mapping counts, so that the control stays after the user has changed it.
  const [asksKind] = useState(() => !isKindEvident(table));
  const [editedFieldNames, setEditedFieldNames] = useState<FieldName[]>([]);
  const fields = SPREADSHEET_FIELDS[entityType];
  const expectedFields = fields.filter(field => !field.isExtra || columnMapping[field.name]);
  const matchedCount = Object.keys(columnMapping).length;
  const unusedHeaders = listUnusedHeaders(table);

  function isVisible({name, isExtra}: SpreadsheetField): boolean {
    const mayBeMatched = !isExtra && !columnMapping[name] && unusedHeaders.length > 0;
    return (
      isExpanded ||
      mayBeMatched ||
      [keyFieldName, ...editedFieldNames, ...table.fieldsWithoutUnit].includes(name)
    );
  }

  function changeColumn(fieldName: FieldName, column: MappedColumn | undefined): void {
    const newMapping = {...columnMapping, [fieldName]: column};
    if (column === undefined) {
      delete newMapping[fieldName];
    }
    setEditedFieldNames([...editedFieldNames, fieldName]);
    onChange({entityType, columnMapping: newMapping});
  }

  const toggleLabel = isExpanded ? 'Show fewer' : 'Show all';
  return (
    <Section
      title={`Columns · ${matchedCount} of ${expectedFields.length} matched`}
      action={{
        label: toggleLabel,
        accessibilityLabel: `${toggleLabel} columns`,
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      <CardList>
        {(isExpanded || asksKind) && (
          <View style={styles.kindControl}>
            <SegmentedControl
              label="Kind of file"
              options={ENTITY_TYPE_OPTIONS}
              value={entityType}
              onChange={value => onChange({entityType: value})}
            />
          </View>
        )}
        {fields.filter(isVisible).map(field => (
          <ColumnRow
            key={field.name}
            field={field}
            table={table}
            onChange={column => changeColumn(field.name, column)}
          />
        ))}
      </CardList>
      {unusedHeaders.length > 0 && (
        <MutedText style={styles.unusedHeaders}>
          Not imported: {formatNames(unusedHeaders)}
        </MutedText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  kindControl: {padding: SPACING.sm},
  unusedHeaders: {paddingHorizontal: SPACING.xs, paddingTop: 6},
});
