import {
  appendPageStyle,
  createPdfFileName,
  type PdfGenerator,
} from '../../../src/platform/pdf';
import type { ShareSheet } from '../../../src/platform/share';
import type { StandInControls } from './StandInControls';

/** The "PDF" is its HTML, held in the URI; Chromium can print it at its page size. */
export const pdfGenerator: PdfGenerator = {
  createPdf: async ({ html, title, page }) => ({
    uri: `data:text/html,${encodeURIComponent(appendPageStyle(html, page))}`,
    fileName: createPdfFileName(title),
  }),
};

export function createShareSheet(controls: StandInControls): ShareSheet {
  return {
    async shareFile({ uri, fileName }) {
      const html = decodeURIComponent(uri.slice(uri.indexOf(',') + 1));
      const result = controls.getSwitches().shareResult;
      controls.updateRecords(({ sharedFiles }) => ({
        sharedFiles: [...sharedFiles, { fileName, html, result }],
      }));
      return result;
    },
    async shareText(text) {
      const result = controls.getSwitches().shareResult;
      controls.updateRecords(({ sharedTexts }) => ({
        sharedTexts: [...sharedTexts, { text, result }],
      }));
      return result;
    },
  };
}
