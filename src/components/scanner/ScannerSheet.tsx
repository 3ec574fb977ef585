import { useEffect, useRef, type ReactNode } from 'react';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { Scanner } from './Scanner';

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
  const { isOpen, onClose } = sheetProps;
  // The camera keeps running while the sheet slides down.
  const isAcceptingCodes = useRef(false);
  useEffect(() => {
    isAcceptingCodes.current = isOpen;
  }, [isOpen]);

  function acceptCode(code: string): void {
    if (isAcceptingCodes.current) {
      isAcceptingCodes.current = false;
      onClose();
      onScan(code);
    }
  }

  return (
    <Sheet {...sheetProps} isTall>
      <Scanner hint={hint} onScan={acceptCode} />
    </Sheet>
  );
}
