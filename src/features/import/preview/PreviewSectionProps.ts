import type {ParsedImport} from '../../../importers/parseImport';
import type {ImportOptions, ImportPlan} from '../../../importers/plan/types';

export type PreviewSectionProps = {
  parsed: ParsedImport;
  /** Predates `options` while the import is planned again. */
  plan: ImportPlan;
  options: ImportOptions;
  onChangeOptions: (patch: Partial<ImportOptions>) => void;
};
