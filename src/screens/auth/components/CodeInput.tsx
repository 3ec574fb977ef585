import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import styled, { useTheme } from 'styled-components/native/core';
import { Field, FieldOutline } from '../../../components/ui/Field';
import { Text } from '../../../components/ui/Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  error?: string;
  onChange(code: string): void;
}

export function CodeInput({
  value,
  error,
  onChange,
}: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <Field label={t('auth.code')} error={error}>
      <CodeField
        value={value}
        // A pasted code can have spaces around it, which `maxLength` would count.
        maxLength={undefined}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        cellCount={CODE_LENGTH}
        aria-label={t('auth.code')}
        autoFocus
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete="one-time-code"
        rootStyle={{ gap: spacing.sm }}
        renderCell={({ index, symbol, isFocused }) => (
          <Cell
            key={index}
            aria-hidden
            $hasError={Boolean(error)}
            $isFocused={isFocused}
          >
            <Text variant="screenTitle" maxFontSizeMultiplier={1.3}>
              {symbol || (isFocused ? <Cursor /> : null)}
            </Text>
          </Cell>
        )}
      />
    </Field>
  );
}

const Cell = styled(FieldOutline)`
  flex: 1;
  height: 56px;
  justify-content: center;
  padding: 0;
`;
