import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { CHANNEL_ICONS, CHANNELS } from '../../../components/calls/channels';
import type { FormFieldProps } from '../../../components/form/FormTextField';
import { Field } from '../../../components/ui/Field';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

/** Radio tiles over a form value of type `ContactChannel`. */
export function FormChannelField<Values extends FieldValues, Output>({
  form,
  name,
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const label = t('calls.fields.channel');
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} align="stretch" isWrapping>
        {CHANNELS.map(channel => {
          const isSelected = field.value === channel;
          const color = isSelected ? 'info' : 'secondaryText';
          return (
            <Tile
              key={channel}
              role="radio"
              aria-checked={isSelected}
              $isSelected={isSelected}
              onPress={() => field.onChange(channel)}
            >
              <Icon icon={CHANNEL_ICONS[channel]} color={color} />
              <Text variant="label" color={color}>
                {t(`calls.channels.${channel}`)}
              </Text>
            </Tile>
          );
        })}
      </Row>
    </Field>
  );
}

const Tile = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-width: 20%;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.sm}px
    ${({ theme }) => theme.spacing.xs}px;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  border-color: ${({ theme: { colors }, $isSelected }) =>
    $isSelected ? colors.primary : colors.outline};
  background-color: ${({ theme: { colors }, $isSelected }) =>
    $isSelected ? colors.selectedFill : colors.surface};
`;
