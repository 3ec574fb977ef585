import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../auth/useFormatter';
import { countDaysBetween, getLocalDay } from '../../domain/dates';
import { isQuoteDecided } from '../../domain/quotes';
import type { QuoteSummary } from '../../http/generated';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const WARNING_DAY_COUNT = 2;

function describeDaysLeft(dayCount: number, t: TFunction): string {
  return dayCount === 0
    ? t('quotes.lastDay')
    : t('quotes.daysLeft', { count: dayCount });
}

/** The time left to decide, or the day of the decision. `isCompact` leaves out the last valid day. */
export function QuoteValidity({
  quote,
  isCompact,
}: {
  quote: QuoteSummary;
  isCompact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay, getToday, timeZone } = useFormatter(quote.storeId);
  const today = getToday();
  const daysLeft = countDaysBetween(today, quote.validUntil);
  const isExpiring = quote.status === 'sent' && daysLeft <= WARNING_DAY_COUNT;
  const color = isExpiring ? 'warning' : 'secondaryText';

  function formatDate(day: string): string {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return formatDay(day, {
      month: isCompact ? 'short' : 'long',
      day: 'numeric',
      year: isThisYear ? undefined : 'numeric',
    });
  }

  function getText(): string {
    if (isQuoteDecided(quote.status)) {
      const date = formatDate(getLocalDay(quote.statusChangedAt, timeZone));
      return t(
        quote.status === 'approved' ? 'quotes.approvedOn' : 'quotes.refusedOn',
        { date },
      );
    }
    const date = formatDate(quote.validUntil);
    if (daysLeft < 0) {
      return t('quotes.wasValidUntil', { date });
    }
    const timeLeft = describeDaysLeft(daysLeft, t);
    return isCompact
      ? timeLeft
      : `${t('quotes.validUntil', { date })} · ${timeLeft}`;
  }

  return (
    <Row gap="xs">
      <Icon icon={Clock} color={color} isSmall />
      <Text variant="secondary" color={color}>
        {getText()}
      </Text>
    </Row>
  );
}
