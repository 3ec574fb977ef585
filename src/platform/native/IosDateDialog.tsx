import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native/core';
import type { DatePickerDialogProps } from '../datePicker';

/** The iOS picker is an inline view, so this supplies the sheet and its buttons. */
export function IosDateDialog({
  mode,
  title,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Backdrop accessible={false} onPress={onCancel} />
      <Sheet $bottomInset={insets.bottom} onAccessibilityEscape={onCancel}>
        <Toolbar>
          <Button
            title={t('actions.cancel')}
            color={colors.primary}
            onPress={onCancel}
          />
          <Title accessibilityRole="header">{title}</Title>
          <Button
            title={t('actions.done')}
            color={colors.primary}
            onPress={() => onConfirm(selectedDate)}
          />
        </Toolbar>
        <DateTimePicker
          mode={mode}
          display="inline"
          value={selectedDate}
          timeZoneName={timeZone}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </Sheet>
    </Modal>
  );
}

const Backdrop = styled.Pressable`
  position: absolute;
  inset: 0;
  background-color: ${({ theme }) => theme.colors.backdrop};
  opacity: 0.45;
`;

const Sheet = styled.View<{ $bottomInset: number }>`
  align-items: center;
  margin-top: auto;
  padding: ${({ theme }) => theme.spacing.sm}px;
  padding-bottom: ${({ theme, $bottomInset }) =>
    theme.spacing.sm + $bottomInset}px;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Toolbar = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.size.target}px;
`;

const Title = styled.Text`
  flex: 1;
  text-align: center;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${({ theme }) => theme.typography.section.fontFamily};
  font-size: ${({ theme }) => theme.typography.section.fontSize}px;
`;
