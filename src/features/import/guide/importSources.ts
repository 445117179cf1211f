import type {ImportKind} from '../../../domain/schemas';
import type {EntityType} from '../../../domain/schemas/fields';
import {IMPORT_FORMATS} from '../../../importers/formats';
import {SPREADSHEET_FIELDS} from '../../../importers/formats/spreadsheet/fields';
import type {ImportFormat, ImportNeed} from '../../../importers/formats/types';

/** One way to get a need, as the guide shows it. */
export type GuideSource = {
  kind: ImportKind;
  label: string;
  instructions?: string;
  code?: string;
  isCommand: boolean;
};

function formatHeaders(entityType: EntityType): string {
  return SPREADSHEET_FIELDS[entityType]
    .filter(field => !field.isExtra)
    .map(field => field.header)
    .join(', ');
}

/** The formats that people write or download, which have no command. */
const FILE_GUIDES: Partial<Record<ImportKind, Pick<GuideSource, 'instructions' | 'code'>>> = {
  topicsCsv: {
    instructions:
      'Any spreadsheet with a name and a partition count. You can match other headers in the preview.',
    code: formatHeaders('topic'),
  },
  groupsCsv: {
    instructions: 'A new group needs the first two columns. Rates are msgs/s.',
    code: formatHeaders('group'),
  },
  planningJson: {
    instructions: 'The fields of the two CSV files. Assumptions are optional.',
    code: '{"topics": […], "groups": […], "assumptions": {…}}',
  },
  kafbatCsv: {instructions: 'The CSV export of the topic list, as it is.'},
};

function createGuideSource({
  kind,
  label,
  instructions,
  script,
  commandLines,
}: ImportFormat): GuideSource {
  const code = script ?? commandLines?.join(' \\\n  ');
  return {kind, label, instructions, code, isCommand: code !== undefined, ...FILE_GUIDES[kind]};
}

/** Lists the topics spreadsheet, which most users start with, then observed state before desired. */
export function listGuideSources(need: ImportNeed): GuideSource[] {
  return IMPORT_FORMATS.filter(format => format.needs.includes(need))
    .map(createGuideSource)
    .reverse()
    .sort((left, right) => Number(right.kind === 'topicsCsv') - Number(left.kind === 'topicsCsv'));
}
