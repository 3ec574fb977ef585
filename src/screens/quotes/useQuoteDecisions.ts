import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Replace from 'lucide-react-native/icons/replace';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { createCallQuery } from '../../api/calls/queries';
import { createOrderQuery } from '../../api/orders/queries';
import {
  applyQuoteWrite,
  approveQuoteWrite,
  refuseQuoteWrite,
} from '../../api/quotes/writes';
import { useStoreCache } from '../../api/StoreCache';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useFormatter } from '../../auth/useFormatter';
import { useConfirmation } from '../../components/ui/Confirmation';
import { useToast } from '../../components/ui/Toast';
import { isActiveStatus } from '../../domain/orderStatus';
import type { OrderDetail, QuoteDetail } from '../../http/generated';
import { useRunQuoteAction } from './useRunQuoteAction';

interface QuoteDecisions {
  /** Then offers what `convertQuote` does. */
  approveQuote(): Promise<void>;
  refuseQuote(): Promise<void>;
  /** Replaces the items of an active source order, or else opens the form of a new order. */
  convertQuote(): Promise<void>;
}

export function useQuoteDecisions(quote: QuoteDetail): QuoteDecisions {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const cache = useStoreCache();
  const requestConfirmation = useConfirmation();
  const runAction = useRunQuoteAction();
  const showToast = useToast();
  const sendApproval = useOnlineWrite(approveQuoteWrite);
  const sendRefusal = useOnlineWrite(refuseQuoteWrite);
  const applyQuote = useOnlineWrite(applyQuoteWrite);
  const terms = {
    number: quote.number,
    client: quote.client.name,
    total: formatMoney(quote.totalCents),
  };

  async function fetchActiveSourceOrder(): Promise<OrderDetail | null> {
    if (quote.sourceOrderId === null) {
      return null;
    }
    const order = await cache.fetchData(createOrderQuery(quote.sourceOrderId));
    return isActiveStatus(order.status) ? order : null;
  }

  /** What the client already reported, on the order or the call that the quote started from. */
  async function fetchFault(): Promise<string> {
    if (quote.sourceOrderId) {
      return (await cache.fetchData(createOrderQuery(quote.sourceOrderId)))
        .fault;
    }
    return quote.callId
      ? (await cache.fetchData(createCallQuery(quote.callId))).subject
      : '';
  }

  async function openOrderForm(): Promise<void> {
    navigation.navigate('NewOrderFromQuote', {
      quote,
      fault: await fetchFault(),
    });
  }

  async function offerReplacement(order: OrderDetail): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('quotes.applyTitle', { number: order.number }),
      message: t('quotes.applyMessage', {
        oldTotal: formatMoney(order.totalCents),
        total: terms.total,
      }),
      confirmLabel: t('quotes.apply'),
      cancelLabel: t('quotes.later'),
      icon: Replace,
    });
    if (isConfirmed) {
      await applyQuote({
        quoteId: quote.id,
        body: { expectedOrderTotalCents: order.totalCents },
      });
      showToast({ text: t('quotes.applied') });
      navigation.navigate('OrderDetail', { orderId: order.id, tab: 'items' });
    }
  }

  async function offerNewOrder(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('quotes.createOrderTitle'),
      message: t('quotes.createOrderMessage'),
      confirmLabel: t('quotes.createOrder'),
      cancelLabel: t('quotes.later'),
      icon: Wrench,
    });
    if (isConfirmed) {
      await openOrderForm();
    }
  }

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('quotes.approveTitle', terms),
      message: t('quotes.approveMessage', terms),
      confirmLabel: t('quotes.approve'),
      icon: Check,
    });
    if (isConfirmed) {
      await sendApproval(quote);
      const order = await fetchActiveSourceOrder();
      await (order ? offerReplacement(order) : offerNewOrder());
    }
  }

  async function confirmRefusal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('quotes.refuseTitle', terms),
      message: t('quotes.refuseMessage', terms),
      confirmLabel: t('quotes.refuse'),
      icon: X,
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRefusal(quote);
    }
  }

  async function startConversion(): Promise<void> {
    const order = await fetchActiveSourceOrder();
    if (order) {
      await offerReplacement(order);
    } else {
      await openOrderForm();
    }
  }

  return {
    approveQuote: () => runAction(confirmApproval),
    refuseQuote: () => runAction(confirmRefusal),
    convertQuote: () => runAction(startConversion),
  };
}
