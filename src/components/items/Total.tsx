import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../auth/useFormatter';
import { Text } from '../ui/Text';

/** The total beside a footer's button. */
export function Total({ cents }: { cents: number }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatter().formatMoney(cents);
  return (
    <Frame accessible aria-label={`${t('items.total')} ${amount}`}>
      <Text variant="label">{t('items.total')}</Text>
      <Text variant="barTitle" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
    </Frame>
  );
}

const Frame = styled.View`
  max-width: 55%;
  padding: 0 ${({ theme }) => theme.spacing.xs}px;
`;
