import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { OrderStatus } from '../../../http/generated';

export function StatusProgress({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  const steps: OrderStatus[] = [
    'open',
    status === 'awaiting_part' ? status : 'in_repair',
    'ready',
    'delivered',
  ];
  const currentIndex = steps.indexOf(status);
  if (currentIndex < 0) {
    return null;
  }
  // The status changer already tells a screen reader the status.
  return (
    <Row gap="xs" align="flex-start" aria-hidden>
      {steps.map((step, index) => (
        <Column key={step} gap="xs" isFlexible>
          <StepBar $isReached={index <= currentIndex} />
          <Text
            variant="label"
            color={index === currentIndex ? 'primary' : 'secondaryText'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`orders.status.${step}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const StepBar = styled.View<{ $isReached: boolean }>`
  height: 5px;
  border-radius: 3px;
  background-color: ${({ theme, $isReached }) =>
    theme.colors[$isReached ? 'primary' : 'divider']};
`;
