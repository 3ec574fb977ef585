import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/session';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { getEquipmentName } from '../../../domain/orders';
import type { QuoteDetail } from '../../../http/generated';

/** Links to the order and the call that the quote started from. */
export function QuoteOrigin({ quote }: { quote: QuoteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callId = usePermission('calls.edit') ? quote.callId : null;
  const orderId = quote.sourceOrderId;
  if (!orderId && !callId) {
    return null;
  }
  return (
    <RowCard>
      {orderId && (
        <ListRow
          title={t('quotes.forOrder', { number: quote.sourceOrderNumber })}
          subtitle={quote.equipment && getEquipmentName(quote.equipment)}
          leading={<IconTile icon={Wrench} />}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      )}
      {callId && (
        <ListRow
          title={t('quotes.fromCall')}
          leading={<IconTile icon={Phone} />}
          onPress={() => navigation.navigate('CallDetail', { callId })}
        />
      )}
    </RowCard>
  );
}
