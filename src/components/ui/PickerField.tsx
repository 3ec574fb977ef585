import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useTheme } from 'styled-components/native/core';
import { Field, FieldOutline, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Row } from './Stack';
import { Text } from './Text';

interface PickerFieldProps<Value> extends FieldProps {
  label: string;
  options: Array<Option<Value>>;
  value: Value | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  renderValue?(value: Value): ReactNode;
  onChange(value: Value): void;
}

/** Our field, with the system's picker laid invisibly over it. */
export function PickerField<Value extends string>({
  options,
  value,
  placeholder,
  renderValue,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { isDark, size } = useTheme();
  const valueText =
    options.find(option => option.value === value)?.label ?? placeholder;
  const overlay = { height: size.field, opacity: 0 };
  const accessibility = {
    accessibilityLabel: `${fieldProps.label}: ${valueText}`,
    accessibilityRole: 'button' as const,
  };
  return (
    <Field {...fieldProps}>
      <View>
        <FieldOutline $hasError={Boolean(fieldProps.error)} aria-hidden>
          <Row isFlexible>
            {value !== null && renderValue ? (
              renderValue(value)
            ) : (
              <Text color={value ? 'text' : 'secondaryText'}>{valueText}</Text>
            )}
          </Row>
          <Icon icon={ChevronDown} size={18} />
        </FieldOutline>
        <View style={StyleSheet.absoluteFill}>
          <PickerSelect
            items={options}
            value={value}
            placeholder={
              value === null ? { label: placeholder, value: null } : {}
            }
            onValueChange={(chosen: Value | null) => chosen && onChange(chosen)}
            doneText={t('actions.done')}
            darkTheme={isDark}
            useNativeAndroidPickerStyle={false}
            fixAndroidTouchableBug
            touchableWrapperProps={accessibility}
            pickerProps={{ accessibilityLabel: fieldProps.label }}
            style={{
              // Without it the picker does not open on iOS under Fabric.
              inputIOSContainer: { pointerEvents: 'none' },
              inputIOS: overlay,
              inputAndroid: overlay,
              inputWeb: overlay,
            }}
          />
        </View>
      </View>
    </Field>
  );
}
