import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native/core';
import { lightTheme } from '../../theme/themes';
import type { DatePickerDialogProps } from '../datePicker';
import { AndroidDateDialog } from './AndroidDateDialog';
import { IosDateDialog } from './IosDateDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key: string) => key }),
}));

const INSETS = { top: 0, right: 0, bottom: 34, left: 0 };
const PICKED_DAY = new Date('2027-03-04T12:00:00Z');
const PICKED_TIME = new Date('2027-03-04T18:30:00Z');

function renderDialog(
  Dialog: ComponentType<DatePickerDialogProps>,
  mode: DatePickerDialogProps['mode'],
) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeProvider theme={lightTheme}>
      <SafeAreaInsetsContext value={INSETS}>
        <Dialog
          mode={mode}
          title="Start"
          value={new Date(0)}
          timeZone="America/Sao_Paulo"
          {...handlers}
        />
      </SafeAreaInsetsContext>
    </ThemeProvider>,
  );
  return handlers;
}

describe('on Android', () => {
  const getOpenDialog = () =>
    (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];

  it('confirms a date in one step', () => {
    const { onConfirm } = renderDialog(AndroidDateDialog, 'date');

    getOpenDialog().onValueChange({}, PICKED_DAY);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DAY]]);
  });

  it('asks for the time on the picked day, in the same time zone', () => {
    renderDialog(AndroidDateDialog, 'datetime');

    getOpenDialog().onValueChange({}, PICKED_DAY);

    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DAY,
      timeZoneName: 'America/Sao_Paulo',
    });
  });

  it('confirms a date and time after both steps', () => {
    const { onConfirm } = renderDialog(AndroidDateDialog, 'datetime');

    getOpenDialog().onValueChange({}, PICKED_DAY);
    getOpenDialog().onValueChange({}, PICKED_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderDialog(AndroidDateDialog, 'datetime');

    getOpenDialog().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount without cancelling', () => {
    const { onCancel } = renderDialog(AndroidDateDialog, 'date');

    screen.unmount();
    getOpenDialog().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('date');
    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('confirms the selected date on Done', () => {
    const { onConfirm } = renderDialog(IosDateDialog, 'datetime');

    fireEvent(
      screen.UNSAFE_getByProps({ display: 'inline' }),
      'valueChange',
      {},
      PICKED_TIME,
    );
    fireEvent.press(screen.getByRole('button', { name: 'actions.done' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('cancels on Cancel', () => {
    const { onCancel } = renderDialog(IosDateDialog, 'date');

    fireEvent.press(screen.getByRole('button', { name: 'actions.cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
