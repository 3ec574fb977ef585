import { useMemo, useState } from 'react';

export interface Toggle {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The open state of a sheet or a dialog. */
export function useToggle(): Toggle {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(
    () => ({
      isOpen,
      open: () => setIsOpen(true),
      close: () => setIsOpen(false),
    }),
    [isOpen],
  );
}
