import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useIsOrderOnServer } from '../../api/orders/hooks';
import { useOrderSignatures } from '../../api/signatures/hooks';
import { createIntakeReceipt } from '../../documents/intakeReceipt';
import { createOrderLabel } from '../../documents/orderLabel';
import type { OrderDetail } from '../../http/generated';
import { useRunAction } from '../errors';
import type { SheetAction } from '../ui/ActionSheet';
import { useDocumentContext } from './useDocumentContext';
import { useSharePdf } from './useSharePdf';

/** The PDFs are made from the phone's own data, so only the link needs a connection. */
export function useOrderShareActions(order: OrderDetail): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useDocumentContext(order.storeId);
  const signatures = useOrderSignatures(order).data ?? [];
  const isOnServer = useIsOrderOnServer(order.id);
  const runAction = useRunAction();
  const sharePdf = useSharePdf();
  const linkAction = {
    label: t('documents.link.title'),
    description: t('documents.link.orderAction'),
    icon: Link,
    onPress: () => navigation.navigate('OrderLink', { orderId: order.id }),
  };
  return [
    {
      label: t('documents.receipt.title'),
      description: t('documents.receipt.action'),
      icon: ReceiptText,
      onPress: () =>
        runAction(() =>
          sharePdf(createIntakeReceipt(order, signatures, context)),
        ),
    },
    {
      label: t('documents.report.title'),
      description: t('documents.report.action'),
      icon: ClipboardCheck,
      onPress: () =>
        navigation.navigate('ServiceReport', { orderId: order.id }),
    },
    {
      label: t('documents.label.title'),
      description: t('documents.label.action'),
      icon: QrCode,
      onPress: () =>
        runAction(() => sharePdf(createOrderLabel(order, context))),
    },
    ...(isOnServer ? [linkAction] : []),
  ];
}
