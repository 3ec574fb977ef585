import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveSourceOrder } from '../../../api/quotes/hooks';
import { Button } from '../../../components/ui/Button';
import { Footer } from '../../../components/ui/Screen';
import type { QuoteDetail } from '../../../http/generated';
import { useDuplicateQuote } from '../useDuplicateQuote';
import { useQuoteDecisions } from '../useQuoteDecisions';
import { useSendQuote } from '../useSendQuote';

/** The next step of each status. */
export function QuoteFooter({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sourceOrder = useActiveSourceOrder(quote);
  const sendQuote = useSendQuote(quote);
  const duplicateQuote = useDuplicateQuote(quote);
  const { approveQuote, refuseQuote, convertQuote } = useQuoteDecisions(quote);
  const editQuote = (): void => navigation.navigate('EditQuote', { quote });

  function renderButtons(): ReactNode {
    const { status, orderId, orderNumber } = quote;
    if (orderId) {
      return (
        <Button
          isFlexible
          label={t('quotes.openOrder', { number: orderNumber })}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      );
    }
    switch (status) {
      case 'draft':
        return (
          <>
            <Button
              isFlexible
              variant="secondary"
              label={t('actions.edit')}
              onPress={editQuote}
            />
            <Button
              isFlexible
              icon={Send}
              label={t('quotes.send')}
              isDisabled={quote.itemCount === 0}
              onPress={sendQuote}
            />
          </>
        );
      case 'sent':
        return (
          <>
            <Button
              isFlexible
              variant="danger"
              label={t('quotes.refuse')}
              onPress={refuseQuote}
            />
            <Button
              isFlexible
              icon={Check}
              label={t('quotes.approve')}
              onPress={approveQuote}
            />
          </>
        );
      case 'approved':
        return (
          <Button
            isFlexible
            label={
              sourceOrder
                ? t('quotes.updateOrder', { number: sourceOrder.number })
                : t('quotes.createOrder')
            }
            onPress={convertQuote}
          />
        );
      case 'expired':
        return (
          <Button
            isFlexible
            icon={CalendarPlus}
            label={t('quotes.renew')}
            onPress={editQuote}
          />
        );
      case 'refused':
        return (
          <Button
            isFlexible
            variant="tinted"
            icon={Copy}
            label={t('quotes.duplicate')}
            onPress={duplicateQuote}
          />
        );
    }
  }

  // The key gives each status new buttons, so that none inherits a spinner.
  return <Footer key={quote.status}>{renderButtons()}</Footer>;
}
