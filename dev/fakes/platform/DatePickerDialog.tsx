import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';
import type { DatePickerDialogProps } from '../../../src/platform/datePicker';

const FORMATS = {
  date: { pattern: 'yyyy-MM-dd', label: 'YYYY-MM-DD' },
  datetime: { pattern: 'yyyy-MM-dd HH:mm', label: 'YYYY-MM-DD HH:mm' },
};

/** Tests find the input by its label, which is the format, and then press "Confirm". */
export function DatePickerDialog({
  mode,
  title,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DatePickerDialogProps) {
  const { pattern, label } = FORMATS[mode];
  const options = { in: tz(timeZone) };
  const [text, setText] = useState(() => format(value, pattern, options));
  // Like the phone's pickers, the date mode keeps the time of `value`.
  const dateTimeText =
    mode === 'date' ? `${text} ${format(value, 'HH:mm', options)}` : text;
  const date = parse(dateTimeText, FORMATS.datetime.pattern, value, options);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{title}</Text>
          <Text>{label}</Text>
          <TextInput
            autoFocus
            accessibilityLabel={label}
            style={styles.input}
            value={text}
            onChangeText={setText}
          />
          <Button
            title="Confirm"
            disabled={!isValid(date)}
            onPress={() => onConfirm(new Date(date.getTime()))}
          />
          <Button title="Cancel" color="gray" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { gap: 12, padding: 20, borderRadius: 16, backgroundColor: 'white' },
  title: { fontSize: 18, fontWeight: 'bold' },
  input: { padding: 12, borderWidth: 1, borderRadius: 8, fontSize: 16 },
});
