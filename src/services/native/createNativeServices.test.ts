import {createNativeServices} from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({mkdir: jest.fn(), writeFile: jest.fn()}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));

// These factories throw, so an eager import of any of them fails the whole file.
jest.mock('@react-native-documents/picker', () => mockLoadFailure());
jest.mock('react-native-html-to-pdf', () => mockLoadFailure());
jest.mock('react-native-share', () => mockLoadFailure());

function mockLoadFailure() {
  throw new Error('Native module loaded');
}

test.each([
  ['filePickerService', 'pickFile'],
  ['pdfService', 'renderPdf'],
  ['shareService', 'shareFiles'],
])('%s loads its native module on the first call of %s', async (serviceName, methodName) => {
  const services = createNativeServices();

  await expect(
    services[serviceName][methodName]('name', [{fileName: 'runbook.md', content: ''}]),
  ).rejects.toThrow('Native module loaded');
});
