export interface PageLayout {
  widthMm: number;
  heightMm: number;
  marginMm: number;
}

export const A4_PAGE: PageLayout = {
  widthMm: 210,
  heightMm: 297,
  marginMm: 14,
};
/** For printers with a 62 mm roll. */
export const LABEL_PAGE: PageLayout = {
  widthMm: 62,
  heightMm: 40,
  marginMm: 2,
};

export interface PdfDocument {
  /** A complete page with inline images and no `@page` rule: `page` sets the size and margins. */
  html: string;
  /** Any text, such as "Quote 12 A&B S/A". The file name is derived from it. */
  title: string;
  page: PageLayout;
}

/** A temporary file, to be shared at once. */
export interface PdfFile {
  uri: string;
  fileName: string;
}

export interface PdfGenerator {
  createPdf(document: PdfDocument): Promise<PdfFile>;
}

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_CHARACTERS = 60;

export function createPdfFileName(title: string): string {
  // Path separators, and the characters that Windows or a URI reserves.
  const words = title.split(/[\s/\\:*?"<>|#%.]+/).filter(Boolean);
  const stem = [...words.join(' ')].slice(0, MAX_FILE_NAME_CHARACTERS).join('');
  return `${stem.trim() || 'document'}.pdf`;
}

/** Appends the `@page` rule. Before the doctype, it would turn on quirks mode. */
export function appendPageStyle(html: string, page: PageLayout): string {
  return (
    `${html}<style>@page{size:${page.widthMm}mm ${page.heightMm}mm;margin:${page.marginMm}mm}` +
    'html{-webkit-print-color-adjust:exact;print-color-adjust:exact}</style>'
  );
}
