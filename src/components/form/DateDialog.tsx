import { useContext, type ReactNode } from 'react';
import type { DatePickerDialogProps } from '../../platform/datePicker';
import { usePlatform } from '../../platform/services';
import { CoverContext } from '../ui/Cover';

/** The system's date dialog. It is a window above the lock screen, so it closes while the app is locked. */
export function DateDialog(props: DatePickerDialogProps): ReactNode {
  const { Dialog } = usePlatform().datePicker;
  return useContext(CoverContext) === null ? <Dialog {...props} /> : null;
}
