import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native/core';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A form collects the views of its invalid fields here, to scroll to the first. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

export interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  isFlexible?: boolean;
}

/** A label above a control, and its error or hint below. `isRow` spaces it for a `ListRow`. */
export function Field({
  label,
  error,
  hint,
  isFlexible,
  isRow,
  children,
}: PropsWithChildren<FieldProps & { isRow?: boolean }>): ReactNode {
  const invalidFields = useContext(InvalidFieldsContext);
  const { spacing } = useTheme();
  const viewRef = useRef<View>(null);
  useAnnouncement(error && (label ? `${label}: ${error}` : error));

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) {
      return undefined;
    }
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={isFlexible && FLEXIBLE}>
      <Column
        gap={isRow ? undefined : 'sm'}
        style={isRow && error ? { paddingBottom: spacing.md } : undefined}
      >
        {label ? <Text variant="action">{label}</Text> : null}
        {children}
        {error ? (
          <Row>
            <Icon icon={TriangleAlert} color="error" isSmall />
            <Text variant="secondary" color="error" role="alert">
              {error}
            </Text>
          </Row>
        ) : (
          hint && <Text variant="secondary">{hint}</Text>
        )}
      </Column>
    </View>
  );
}

const FLEXIBLE = { flex: 1 };

export interface OutlineProps {
  $hasError: boolean;
  $isFocused?: boolean;
}

export const fieldOutline = css<OutlineProps>`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.size.field}px;
  gap: 10px;
  padding: 0 14px;
  border-width: 1px;
  border-color: ${({ theme: { colors }, $hasError, $isFocused }) =>
    $hasError ? colors.error : colors[$isFocused ? 'primary' : 'outline']};
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const FieldOutline = styled.View<OutlineProps>`
  ${fieldOutline}
`;
