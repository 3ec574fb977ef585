import {
  CachesDirectoryPath,
  exists,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import {
  appendPageStyle,
  createPdfFileName,
  type PdfDocument,
  type PdfFile,
  type PdfGenerator,
} from '../pdf';
import { toFileUri } from './fileUri';

const POINTS_PER_MM = 72 / 25.4;

let previousConversion: Promise<unknown> = Promise.resolve();

export const pdf: PdfGenerator = {
  // The library holds one conversion: a second is refused on Android and replaces the first on iOS.
  createPdf(pdfDocument) {
    const conversion = previousConversion.then(() => convertToPdf(pdfDocument));
    previousConversion = conversion.catch(() => {});
    return conversion;
  },
};

async function convertToPdf({
  html,
  title,
  page,
}: PdfDocument): Promise<PdfFile> {
  // iOS takes the margins from `padding`; Android ignores it and takes them from CSS.
  const cssPage = Platform.OS === 'ios' ? { ...page, marginMm: 0 } : page;
  const { filePath } = await generatePDF({
    html: appendPageStyle(html, cssPage),
    width: toPoints(page.widthMm),
    height: toPoints(page.heightMm),
    padding: toPoints(page.marginMm),
    // The default is off-white.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });

  // Android appends random digits to the library's `fileName`, and shares only from the cache.
  const fileName = createPdfFileName(title);
  const destinationPath = `${CachesDirectoryPath}/${fileName}`;
  if (await exists(destinationPath)) {
    await unlink(destinationPath);
  }
  await moveFile(filePath, destinationPath);
  return { uri: toFileUri(destinationPath), fileName };
}

function toPoints(millimetres: number): number {
  return Math.round(millimetres * POINTS_PER_MM);
}
