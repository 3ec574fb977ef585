import type { ReactNode } from 'react';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Scanner } from './Scanner';
import { useCloseWithResult } from './useCloseWithResult';

interface ScannerSheetProps extends SheetControl {
  title: string;
  hint?: string;
  onScan(code: string): void;
}

/** Reads one code and closes, as for filling in a field. */
export function ScannerSheet({
  hint,
  onScan,
  ...sheetProps
}: ScannerSheetProps): ReactNode {
  const acceptCode = useCloseWithResult(sheetProps, onScan);
  return (
    <Sheet {...sheetProps} isTall>
      <Scanner hint={hint} onScan={acceptCode} />
    </Sheet>
  );
}
