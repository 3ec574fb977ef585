import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { Button } from '../../../components/ui/Button';
import { SummaryCard } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useOpenCount } from '../useOpenCount';

export function OpenCountCard({
  onContinue,
}: {
  onContinue(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { lines } = useOpenCount();
  if (lines.length === 0) {
    return null;
  }
  return (
    <Frame>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="secondary" color="onSummary">
            {t('counts.inProgress')}
          </Text>
          <Text variant="barTitle" color="onSummary">
            {t('counts.productCount', { count: lines.length })}
          </Text>
        </Column>
        <Button
          variant="onSummary"
          isCompact
          label={t('counts.continue')}
          onPress={onContinue}
        />
      </Row>
    </Frame>
  );
}

const Frame = styled(SummaryCard)`
  margin-bottom: ${({ theme }) => theme.spacing.md}px;
`;
