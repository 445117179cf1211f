import {screen} from '@testing-library/react-native';
import {enterText, pressButton, renderWorkspace} from './renderApp';

export const PASTE_FIELD_LABEL = 'Paste text, or choose a file';

export async function openImportScreen(records = {}) {
  const services = await renderWorkspace(records, 'More');
  await pressButton('Import');
  return services;
}

/** Opens Import in a workspace with `records`, and chooses a file with `content`. */
export async function chooseImportFile(content, records = {}) {
  const services = await openImportScreen(records);
  services.filePickerService.enqueueFile('input.csv', content);
  await pressButton('Choose file');
  return services;
}

/** Opens Import in a workspace with `records`, and previews `text`. */
export async function pasteImportText(text, records = {}) {
  const services = await openImportScreen(records);
  await enterText(PASTE_FIELD_LABEL, text);
  await pressButton('Preview');
  return services;
}

export async function listPreviewRowLabels() {
  const rows = await screen.findAllByRole('group', {name: /^(Line|Entry) \d/});
  return rows.map(row => row.props['aria-label']);
}
