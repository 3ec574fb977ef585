import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native/core';
import type { TextVariant } from '../../theme/themes';
import { Field, FieldOutline, type FieldProps } from './Field';
import { Icon } from './Icon';

interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  /** The height of a multiline input before it grows. */
  minHeight?: number;
}

/** A themed input with no frame. */
export function BareInput({
  variant = 'body',
  minHeight = 72,
  ...props
}: BareInputProps): ReactNode {
  const { colors, typography, maxFontScale, spacing, size, isDark } =
    useTheme();
  const { fontFamily, fontSize } = typography[variant];
  const style = {
    flex: 1,
    minWidth: 0,
    minHeight: props.multiline ? minHeight : size.target,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    // The field's frame shows the focus.
    outlineStyle: 'solid' as const,
    outlineWidth: 0,
    color: colors.text,
    fontFamily,
    fontSize,
  };
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale[variant]}
      placeholderTextColor={colors.secondaryText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={style}
    />
  );
}

export interface TextFieldProps extends BareInputProps, FieldProps {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isFlexible,
  icon,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} isFlexible={isFlexible}>
      <FieldOutline $hasError={Boolean(error)} $isFocused={isFocused}>
        {icon && <Icon icon={icon} />}
        {leading}
        <BareInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldOutline>
    </Field>
  );
}
