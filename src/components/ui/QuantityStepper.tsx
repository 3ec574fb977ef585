import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface QuantityStepperProps {
  /** What is counted, for the buttons' labels. */
  name: string;
  valueText: string;
  onStep(step: 1 | -1): void;
}

export function QuantityStepper({
  name,
  valueText,
  onStep,
}: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Frame>
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('actions.decrease', { name })}
        onPress={() => onStep(-1)}
      />
      <Text variant="value">{valueText}</Text>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('actions.increase', { name })}
        onPress={() => onStep(1)}
      />
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.tones.neutral.fill};
`;
