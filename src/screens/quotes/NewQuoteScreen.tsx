import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders/hooks';
import { createQuoteWrite } from '../../api/quotes/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { AppScreen } from '../../components/AppScreen';
import { QueryView } from '../../components/QueryView';
import { useToast } from '../../components/ui/Toast';
import { addDays } from '../../domain/dates';
import { convertOrderItems, DEFAULT_VALIDITY_DAYS } from '../../domain/quotes';
import type { OrderDetail } from '../../http/generated';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { QuoteForm, useQuoteForm } from './components/QuoteForm';
import type { QuoteOutput } from './quoteForm';

type NewQuoteProps = ScreenProps<'NewQuote'>;

export function NewQuoteScreen(props: NewQuoteProps): ReactNode {
  const orderId = props.route.params?.orderId;
  return orderId ? (
    <NewQuoteFromOrder {...props} orderId={orderId} />
  ) : (
    <NewQuoteForm {...props} />
  );
}

function NewQuoteFromOrder({
  orderId,
  ...props
}: NewQuoteProps & { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  return query.data ? (
    <NewQuoteForm {...props} order={query.data} />
  ) : (
    <AppScreen kind="form" title={t('quotes.new')}>
      <QueryView query={query}>{() => null}</QueryView>
    </AppScreen>
  );
}

function NewQuoteForm({
  navigation,
  route,
  order,
}: NewQuoteProps & { order?: OrderDetail }): ReactNode {
  const { client, callId, original } = route.params ?? {};
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const { getToday } = useFormatter();
  const showToast = useToast();
  const createQuote = useOnlineWrite(createQuoteWrite);
  const quoteId = useNewId();
  const pricing = original ?? convertOrderItems(order?.items ?? []);
  const orderClient = order && {
    ...order.client,
    email: order.clientEmail,
    address: order.clientAddress,
  };
  const form = useQuoteForm({
    client: orderClient ?? original?.client ?? client ?? null,
    items: pricing.items,
    discountCents: pricing.discountCents,
    validUntil: addDays(getToday(), DEFAULT_VALIDITY_DAYS),
  });

  async function saveQuote({
    client: { id: clientId },
    ...fields
  }: QuoteOutput): Promise<void> {
    // A duplicate stays linked to the original's call unless it is for another client.
    const originalCallId =
      original?.clientId === clientId ? original.callId : null;
    await createQuote({
      id: quoteId,
      clientId,
      callId: callId ?? originalCallId,
      sourceOrderId: order?.id,
      ...fields,
    });
    showToast({ text: t('quotes.saved') });
    navigation.replace('QuoteDetail', { quoteId });
  }

  function getSubtitle(): string | undefined {
    if (original) {
      return t('quotes.copyOf', { number: original.number });
    }
    return order ? t('quotes.forOrder', { number: order.number }) : store?.name;
  }

  return (
    <QuoteForm
      form={form}
      title={t('quotes.new')}
      subtitle={getSubtitle()}
      isClientFixed={Boolean(order || callId)}
      onSubmit={saveQuote}
    />
  );
}
