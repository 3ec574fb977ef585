import { moveFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { LABEL_PAGE } from '../pdf';
import { pdf } from './pdf';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  moveFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/random.pdf' })),
}));

const LABEL = { html: '<p>1</p>', title: 'Peças S/A', page: LABEL_PAGE };

beforeEach(() => jest.clearAllMocks());

it('names the file after the title', async () => {
  const file = await pdf.createPdf(LABEL);

  expect(moveFile).toHaveBeenCalledWith(
    '/tmp/random.pdf',
    '/cache/Peças S A.pdf',
  );
  expect(file.uri).toBe('file:///cache/Pe%C3%A7as%20S%20A.pdf');
});

it('passes the page size in whole points', async () => {
  await pdf.createPdf(LABEL);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 176, height: 113, padding: 6 }),
  );
});

it.each([
  ['ios', 'margin:0mm'],
  ['android', 'margin:2mm'],
] as const)('on %s, sets the CSS %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pdf.createPdf(LABEL);

  expect(jest.mocked(generatePDF).mock.calls[0][0].html).toContain(expected);
});

it('starts a conversion only after the previous one', async () => {
  await Promise.all([pdf.createPdf(LABEL), pdf.createPdf(LABEL)]);

  expect(jest.mocked(generatePDF).mock.invocationCallOrder[1]).toBeGreaterThan(
    jest.mocked(moveFile).mock.invocationCallOrder[0],
  );
});

it('converts again after a failure', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('timed out'));
  await expect(pdf.createPdf(LABEL)).rejects.toThrow('timed out');

  await expect(pdf.createPdf(LABEL)).resolves.toHaveProperty('fileName');
});
