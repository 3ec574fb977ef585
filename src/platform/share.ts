import type { PdfFile } from './pdf';

/** `shared` means that the user chose a target; the system does not report delivery. */
export type ShareResult = 'shared' | 'dismissed';

export interface ShareSheet {
  /** `subject` is used by targets that have one, such as mail. */
  shareFile(file: PdfFile, subject?: string): Promise<ShareResult>;
  shareText(text: string, subject?: string): Promise<ShareResult>;
}
