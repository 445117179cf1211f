import {formatBytes} from '../../domain/formatting';
import {MAX_WORKSPACE_FILE_BYTES} from '../../domain/limits';
import type {WorkspaceData} from '../../domain/workspaceData';
import {ImportError} from '../../importers/ImportError';
import {parseWorkspaceJson} from '../../importers/workspaceJson';
import type {FilePickerService} from '../../services/types';

type WorkspaceFileResult =
  | {kind: 'parsed'; data: WorkspaceData}
  | {kind: 'refused'; title: string; message: string}
  | {kind: 'cancelled'};

export async function pickWorkspaceFile(
  filePickerService: FilePickerService,
): Promise<WorkspaceFileResult> {
  const file = await filePickerService.pickFile(MAX_WORKSPACE_FILE_BYTES);
  if (file.kind === 'cancelled') {
    return file;
  }
  if (file.kind === 'tooLarge') {
    return {
      kind: 'refused',
      title: 'File is too large',
      message: `It has ${formatBytes(file.byteCount)}. A workspace file can have up to ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`,
    };
  }
  try {
    return {kind: 'parsed', data: parseWorkspaceJson(file.bytes)};
  } catch (error) {
    if (error instanceof ImportError) {
      return {
        kind: 'refused',
        title: 'Could not read file',
        message: `${error.reason} ${error.remedy}`,
      };
    }
    throw error;
  }
}
