import type {ImportKind} from '../../domain/schemas';
import {IMPORT_FORMATS} from '.';

export type FormatCommand = {
  kind: ImportKind;
  /** User-visible name of the format. */
  label: string;
  /** Shell command that prints the format. */
  command: string;
};

/** Observed state first. */
export const FORMAT_COMMANDS: readonly FormatCommand[] = IMPORT_FORMATS.flatMap(
  ({kind, label, commandLines}) =>
    commandLines ? {kind, label, command: commandLines.join(' \\\n  ')} : [],
).reverse();
