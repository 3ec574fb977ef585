import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** Placeholder cards with `lineCount` text lines each. */
export function Skeleton({
  cardCount = 4,
  lineCount = 3,
}: {
  cardCount?: number;
  lineCount?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
    >
      {Array.from({ length: cardCount }, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <Row justify="space-between">
            <Bar $widthPercent={45} />
            <Bar $widthPercent={20} />
          </Row>
          {Array.from({ length: lineCount - 1 }, (_line, lineIndex) => (
            <Bar key={lineIndex} $widthPercent={lineIndex % 2 ? 55 : 80} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const Bar = styled.View<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  height: 18px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.skeleton};
`;
