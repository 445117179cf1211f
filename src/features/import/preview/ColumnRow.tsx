import {useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {mapColumn} from '../../../importers/formats/spreadsheet/columnMapping';
import type {MappedColumn} from '../../../importers/formats/spreadsheet/columnMapping';
import {KEY_FIELD_NAMES} from '../../../importers/formats/spreadsheet/fields';
import type {SpreadsheetField} from '../../../importers/formats/spreadsheet/fields';
import type {SpreadsheetTable} from '../../../importers/formats/spreadsheet/parseSpreadsheet';
import {Text} from '../../../ui/controls/Text';
import {SelectButton} from '../../../ui/forms/fields';
import {Column, Row} from '../../../ui/layout/flex';
import {ListRow} from '../../../ui/layout/ListRow';
import {PickerSheet} from '../../../ui/overlays/PickerSheet';
import {SPACING, useIsLargeText} from '../../../ui/theme';

type ColumnRowProps = {
  field: SpreadsheetField;
  table: SpreadsheetTable;
  onChange: (column: MappedColumn | undefined) => void;
};

/** Chooses the column that supplies `field`, and the unit of its numbers. */
export function ColumnRow({field, table, onChange}: ColumnRowProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<'column' | 'unit' | null>(null);
  const isLargeText = useIsLargeText();
  const column = table.columnMapping[field.name];
  const columnItems = table.headers.map((header, index) => ({
    id: String(index),
    name: header || `Column ${index + 1}`,
    index,
  }));
  const unitItems = (field.units ?? []).map(unit => ({id: unit.label, name: unit.label, unit}));
  const selectedItem = column && columnItems[column.columnIndex];

  return (
    <Row isWrapping gap="sm" style={styles.row}>
      <Text isFlexible={!isLargeText}>{field.label}</Text>
      <Column gap="xs" style={isLargeText ? styles.stackedControls : styles.controls}>
        <SelectButton
          label={`${field.label} column`}
          value={selectedItem?.name ?? null}
          placeholder="No column"
          isName
          hasError={column === undefined && field.name === KEY_FIELD_NAMES[table.entityType]}
          onPress={() => setOpenPicker('column')}
        />
        {column && unitItems.length > 1 && (
          <SelectButton
            label={`${field.label} unit`}
            value={column.unit && `in ${column.unit.label}`}
            placeholder="Choose unit"
            hasError={table.fieldsWithoutUnit.includes(field.name)}
            onPress={() => setOpenPicker('unit')}
          />
        )}
      </Column>
      {openPicker === 'column' && (
        <PickerSheet
          title={`${field.label} column`}
          noun="columns"
          items={columnItems}
          selectedId={selectedItem?.id ?? null}
          getDetails={item => ({description: table.sampleCells[item.index] || undefined})}
          listHeader={
            <ListRow
              title="No column"
              trailing={null}
              onPress={() => {
                setOpenPicker(null);
                onChange(undefined);
              }}
            />
          }
          onSelect={item => onChange(mapColumn(field, table.headers, item.index))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'unit' && column && (
        <PickerSheet
          title={`${field.label} unit`}
          noun="units"
          items={unitItems}
          selectedId={column.unit?.label ?? null}
          onSelect={({unit}) => onChange({...column, unit, isUnitChosen: true})}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: 6},
  controls: {width: '56%'},
  stackedControls: {width: '100%'},
});
