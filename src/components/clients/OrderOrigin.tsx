import { StackActions, useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import type { OrderDetail } from '../../http/generated';
import { RowCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useWarrantyText } from './useWarrantyText';

/**
 * The call, quote or earlier order that `order` came from, and its own warranty once delivered.
 * A row opens its record only if the user may see it.
 */
export function OrderOrigin({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSeeCalls = usePermission('calls.edit');
  const { getToday } = useFormatter(order.storeId);
  const getWarrantyText = useWarrantyText(order.storeId);
  const {
    callId,
    quoteId,
    quoteNumber,
    warrantyOrderId,
    warrantyOrderNumber,
    warrantyUntil,
  } = order;
  if (!callId && !quoteId && !warrantyOrderId && !warrantyUntil) {
    return null;
  }
  // `navigate` would replace the parameters of this screen, which has the same route name.
  const openOriginalOrder = (): void =>
    navigation.dispatch(
      StackActions.push('OrderDetail', { orderId: warrantyOrderId }),
    );
  return (
    <RowCard>
      {callId && (
        <ListRow
          title={t('origin.call')}
          leading={<IconTile icon={PhoneIncoming} tone="info" />}
          onPress={
            canSeeCalls
              ? () => navigation.navigate('CallDetail', { callId })
              : undefined
          }
        />
      )}
      {quoteId && (
        <ListRow
          title={
            quoteNumber
              ? t('origin.numberedQuote', { number: quoteNumber })
              : t('origin.quote')
          }
          leading={<IconTile icon={FileText} tone="warning" />}
          onPress={
            quoteNumber
              ? () => navigation.navigate('QuoteDetail', { quoteId })
              : undefined
          }
        />
      )}
      {warrantyOrderId && (
        <ListRow
          title={t('warranty.return')}
          subtitle={
            warrantyOrderNumber
              ? t('origin.originalOrder', { number: warrantyOrderNumber })
              : null
          }
          leading={<IconTile icon={RotateCcw} tone="success" />}
          onPress={warrantyOrderNumber ? openOriginalOrder : undefined}
        />
      )}
      {warrantyUntil && (
        <ListRow
          title={getWarrantyText(warrantyUntil)}
          leading={
            <IconTile
              icon={ShieldCheck}
              tone={warrantyUntil < getToday() ? 'neutral' : 'success'}
            />
          }
        />
      )}
    </RowCard>
  );
}
