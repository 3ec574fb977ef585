import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerDialogProps } from '../datePicker';

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export function AndroidDateDialog(props: DatePickerDialogProps): null {
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    let openMode: 'date' | 'time' | null = null;

    // Dismissing a dialog on unmount calls back too.
    function finishStep(date: Date | null): void {
      const finishedMode = openMode;
      openMode = null;
      if (!finishedMode) {
        return;
      }
      if (!date) {
        getProps().onCancel();
      } else if (finishedMode === 'date' && getProps().mode === 'datetime') {
        openDialog('time', date);
      } else {
        getProps().onConfirm(date);
      }
    }

    function openDialog(mode: 'date' | 'time', value: Date): void {
      openMode = mode;
      DateTimePickerAndroid.open({
        mode,
        value,
        timeZoneName: getProps().timeZone,
        onValueChange: (_event, date) => finishStep(date),
        onDismiss: () => finishStep(null),
        onError: () => finishStep(null),
      });
    }

    openDialog('date', getProps().value);
    return () => {
      if (openMode) {
        DateTimePickerAndroid.dismiss(openMode);
        openMode = null;
      }
    };
  }, []);

  return null;
}
