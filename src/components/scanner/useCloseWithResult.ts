import { useEffect, useRef } from 'react';
import type { SheetControl } from '../ui/Sheet';

/**
 * Returns the function that closes a scanner's sheet and calls `onResult`, once per opening:
 * the camera keeps running while the sheet slides down.
 */
export function useCloseWithResult<Result>(
  { isOpen, onClose }: SheetControl,
  onResult: (result: Result) => void,
): (result: Result) => void {
  const isAccepting = useRef(false);
  useEffect(() => {
    isAccepting.current = isOpen;
  }, [isOpen]);

  return result => {
    if (isAccepting.current) {
      isAccepting.current = false;
      onClose();
      onResult(result);
    }
  };
}
