import { useNavigation } from '@react-navigation/native';
import { useActiveSourceOrder } from '../../api/quotes/hooks';
import type { QuoteDetail } from '../../http/generated';

/** Opens the editor with the quote's items. The copy keeps the source order while that is active. */
export function useDuplicateQuote(quote: QuoteDetail): () => void {
  const navigation = useNavigation();
  const order = useActiveSourceOrder(quote);
  return () =>
    navigation.navigate('NewQuote', { original: quote, orderId: order?.id });
}
