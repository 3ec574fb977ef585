import type { PdfDocument } from '../../platform/pdf';
import { usePlatform } from '../../platform/services';
import type { ShareResult } from '../../platform/share';

/** Makes the PDF on the device and opens the system share sheet. */
export function useSharePdf(): (
  pdfDocument: PdfDocument,
) => Promise<ShareResult> {
  const { pdf, share } = usePlatform();
  return async pdfDocument =>
    share.shareFile(await pdf.createPdf(pdfDocument), pdfDocument.title);
}
