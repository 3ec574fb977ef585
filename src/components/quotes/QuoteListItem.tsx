import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../auth/useFormatter';
import type { QuoteSummary } from '../../http/generated';
import { useConsolidatedStoreName } from '../stores/ReadOnlyNotice';
import { TouchableCard } from '../ui/Card';
import { TextColumn, useHasLargeText } from '../ui/largeText';
import { Column, Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { QuoteStatusBadge } from './QuoteStatusBadge';
import { QuoteValidity } from './QuoteValidity';

export function renderQuoteListItem(quote: QuoteSummary): ReactElement {
  return <QuoteListItem key={quote.id} quote={quote} />;
}

const QuoteListItem = memo(function QuoteCard({
  quote,
}: {
  quote: QuoteSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const hasLargeText = useHasLargeText();
  const storeName = useConsolidatedStoreName(quote.storeId);
  return (
    <CompactCard
      onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
    >
      <Row isWrapping>
        <Text variant="section">{`#${quote.number}`}</Text>
        <TextColumn>
          <Text variant="secondary" numberOfLines={1}>
            {storeName
              ? `${storeName} · ${quote.client.name}`
              : quote.client.name}
          </Text>
        </TextColumn>
        <QuoteStatusBadge status={quote.status} />
      </Row>
      <Row gap="xs" isWrapping={hasLargeText}>
        <Text variant="value" numberOfLines={hasLargeText ? 3 : 1}>
          {quote.firstItemDescription ?? t('items.emptyTitle')}
        </Text>
        {quote.itemCount > 1 && (
          // A column does not shrink, so only the description is truncated.
          <Column>
            <Text color="secondaryText">
              {`· ${t('quotes.moreItems', { count: quote.itemCount - 1 })}`}
            </Text>
          </Column>
        )}
      </Row>
      <Divider />
      <Row isWrapping>
        <TextColumn>
          <QuoteValidity quote={quote} isCompact />
        </TextColumn>
        <Text variant="section">{formatMoney(quote.totalCents)}</Text>
      </Row>
    </CompactCard>
  );
});

const CompactCard = styled(TouchableCard)`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding-top: ${({ theme }) => theme.spacing.md}px;
  padding-bottom: ${({ theme }) => theme.spacing.md}px;
`;
