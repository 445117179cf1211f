import type {ReactNode} from 'react';
import type {
  SpreadsheetOptions,
  SpreadsheetTable,
} from '../../../importers/formats/spreadsheet/parseSpreadsheet';
import {ChoiceCard} from './ChoiceCard';

type NumberQuestionsProps = {
  table: SpreadsheetTable;
  onChange: (options: SpreadsheetOptions) => void;
};

const DECIMAL_SEPARATORS = ['.', ','] as const;

export function hasOpenNumberQuestion({
  ambiguousNumbers,
  columnMapping,
}: SpreadsheetTable): boolean {
  return ambiguousNumbers.some(({fieldName}) => !columnMapping[fieldName]?.decimalSeparator);
}

/** Asks what "1.250" means, for each column in which the file does not decide it. */
export function NumberQuestions({table, onChange}: NumberQuestionsProps): ReactNode {
  const {entityType, columnMapping, headers} = table;
  return table.ambiguousNumbers.map(({fieldName, text, readings}) => {
    const column = columnMapping[fieldName];
    const markName = text.includes('.') ? 'point' : 'comma';
    return (
      column && (
        <ChoiceCard
          key={fieldName}
          question={`What does ${text} mean?`}
          explanation={`The answer applies to every such number under "${headers[column.columnIndex]}".`}
          choices={DECIMAL_SEPARATORS.map((separator, index) => ({
            value: separator,
            title: String(readings[index]),
            description: `The ${markName} marks ${text.includes(separator) ? 'decimals' : 'thousands'}`,
          }))}
          value={column.decimalSeparator}
          onChange={decimalSeparator =>
            onChange({
              entityType,
              columnMapping: {...columnMapping, [fieldName]: {...column, decimalSeparator}},
            })
          }
        />
      )
    );
  });
}
