import {WORKSPACE_FILE_FORMAT} from '../../domain/workspace/workspaceFile';
import type {InputFile} from '../input/readInputFiles';

const FORMAT_KEY_PATTERN = new RegExp(`"format"\\s*:\\s*"${WORKSPACE_FILE_FORMAT}"`);

/** Returns the workspace JSON, even a damaged one, that is among `files`. */
export function findWorkspaceJson(files: readonly InputFile[]): string | null {
  const text = files
    .map(file => file.text)
    .find(
      fileText => fileText.includes(WORKSPACE_FILE_FORMAT) && FORMAT_KEY_PATTERN.test(fileText),
    );
  // A paste can have a code fence or a sentence around the JSON.
  return text?.slice(text.indexOf('{'), text.lastIndexOf('}') + 1) ?? null;
}
