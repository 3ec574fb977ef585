import type { ComponentType } from 'react';

export interface DatePickerDialogProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  /** The IANA time zone in which `value` is shown and the result is read. */
  timeZone: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** Open while mounted. It calls exactly one of `onConfirm` and `onCancel`. */
  Dialog: ComponentType<DatePickerDialogProps>;
}
