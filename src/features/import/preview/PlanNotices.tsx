import {useState} from 'react';
import type {ReactNode} from 'react';
import {KEY_FIELD_NAMES} from '../../../importers/formats/spreadsheet/fields';
import type {SpreadsheetTable} from '../../../importers/formats/spreadsheet/parseSpreadsheet';
import type {ParsedImport} from '../../../importers/parseImport';
import type {ImportPlan} from '../../../importers/plan/types';
import {formatCount} from '../../../presentation/formatting';
import {Banner} from '../../../ui/layout/Banner';
import {RowContent} from '../../../ui/layout/ListRow';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {Sheet} from '../../../ui/overlays/Sheet';
import {describeAssumptions} from '../importText';

const INLINE_WARNING_COUNT = 3;

function WarningBanner({warnings}: {warnings: string[]}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = formatCount(warnings.length, 'warning');
  const showAllAction = {
    label: 'All',
    accessibilityLabel: 'Show all warnings',
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <Banner
        tone="medium"
        title={title}
        message={warnings.slice(0, INLINE_WARNING_COUNT).join('\n\n')}
        action={warnings.length > INLINE_WARNING_COUNT ? showAllAction : undefined}
      />
      {isSheetOpen && (
        <Sheet title={title} isFullHeight onClose={() => setIsSheetOpen(false)}>
          <VirtualList
            data={warnings}
            renderItem={({item}) => <RowContent title={item} />}
            isFullWidth
          />
        </Sheet>
      )}
    </>
  );
}

function NoValidRowsBanner({table}: {table: SpreadsheetTable | undefined}): ReactNode {
  if (table && table.columnMapping[KEY_FIELD_NAMES[table.entityType]] === undefined) {
    const keyLabel = table.entityType === 'topic' ? 'topic names' : 'group ids';
    return (
      <Banner
        tone="critical"
        title="Match the columns"
        message={`Choose the column that has the ${keyLabel}.`}
      />
    );
  }
  return (
    <Banner
      tone="critical"
      title="No valid rows"
      message="Nothing can be imported. Correct the errors below and try again."
    />
  );
}

type PlanNoticesProps = {plan: ImportPlan; parsed: ParsedImport; hasOpenQuestion: boolean};

export function PlanNotices({
  plan,
  parsed: {table, assumptions = {}},
  hasOpenQuestion,
}: PlanNoticesProps): ReactNode {
  return (
    <>
      {plan.acceptedCount === 0 && plan.rowErrors.length > 0 && !hasOpenQuestion && (
        <NoValidRowsBanner table={table} />
      )}
      {plan.changes.assumptions && (
        <Banner
          tone="accent"
          title="This file changes the assumptions"
          message={`It sets ${describeAssumptions(assumptions)}.`}
        />
      )}
      {plan.warnings.length > 0 && <WarningBanner warnings={plan.warnings} />}
    </>
  );
}
