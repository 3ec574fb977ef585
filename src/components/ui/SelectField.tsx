import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native/core';
import {
  Field,
  fieldOutline,
  type FieldProps,
  type OutlineProps,
} from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  label: string;
  /** Undefined shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: LucideIcon;
  onPress(): void;
}

/** A field that opens a sheet or a picker. */
export function SelectField({
  valueText,
  placeholder,
  leading,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <TouchableOutline
        $hasError={Boolean(fieldProps.error)}
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder ?? ''}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading}
        <Text
          isFlexible
          numberOfLines={2}
          color={valueText ? 'text' : 'secondaryText'}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} size={18} />
      </TouchableOutline>
    </Field>
  );
}

const TouchableOutline = styled(Touchable)<OutlineProps>`
  ${fieldOutline}
`;
