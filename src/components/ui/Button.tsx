import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native/core';
import type { Theme } from '../../theme/themes';
import { Icon } from './Icon';
import { useHasLargeText } from './largeText';
import { resolveInkColor, Text, type InkColor } from './Text';
import { Touchable } from './Touchable';

// Two buttons share a row on the narrowest phone.
const MAX_FONT_SCALE = 1.5;

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tinted'
  | 'danger'
  | 'link'
  | 'onSummary';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers when that is vague on its own, such as "Change". */
  accessibilityLabel?: string;
}

function getColors(
  theme: Theme,
  variant: ButtonVariant,
): { fill?: string; ink: InkColor } {
  return {
    primary: { fill: theme.colors.primary, ink: 'onPrimary' as const },
    secondary: { fill: theme.tones.neutral.fill, ink: 'text' as const },
    tinted: { fill: theme.tones.info.fill, ink: 'info' as const },
    danger: { fill: theme.tones.danger.fill, ink: 'danger' as const },
    link: { ink: 'primary' as const },
    onSummary: { fill: theme.colors.onSummary, ink: 'summaryAccent' as const },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isDisabled,
  isBusy,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const [isRunning, setIsRunning] = useState(false);
  // State changes on the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const { fill, ink } = getColors(theme, variant);
  const isLink = variant === 'link';
  const isSmall = isCompact || isLink;

  async function handlePress(): Promise<void> {
    const result = isRunningRef.current ? undefined : onPress();
    if (result instanceof Promise) {
      isRunningRef.current = true;
      setIsRunning(true);
      await result.finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
    }
  }

  const style = {
    flex: isFlexible ? 1 : undefined,
    minHeight: isSmall ? theme.size.target : theme.size.button,
    minWidth: theme.size.target,
    paddingHorizontal: isLink ? 0 : theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: isSmall ? theme.radius.field : theme.radius.button,
    backgroundColor: fill,
    boxShadow:
      variant === 'primary' && !isSmall ? theme.shadows.primary : undefined,
    opacity: isDisabled ? 0.5 : undefined,
  };
  const isWaiting = isRunning || isBusy;
  return (
    <ButtonFrame
      style={style}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isWaiting}
      disabled={isDisabled || isWaiting}
      onPress={handlePress}
    >
      {isWaiting ? (
        <ActivityIndicator color={resolveInkColor(theme, ink)} />
      ) : (
        icon && !hasLargeText && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text
        variant={isSmall ? 'value' : 'section'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </ButtonFrame>
  );
}

const ButtonFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
`;
