import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadyMail, useRequestReadyMail } from '../../api/links/readyMail';
import { useIsOrderOnServer, type WithPending } from '../../api/orders/hooks';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import type { OrderDetail } from '../../http/generated';
import { useRunAction } from '../errors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Offers the "Your order is ready" mail, then shows what became of it. */
export function ReadyMailOffer({
  order,
}: {
  order: WithPending<OrderDetail>;
}): ReactNode {
  const isOnServer = useIsOrderOnServer(order.id);
  return order.status === 'ready' && order.clientEmail && isOnServer ? (
    <ReadyMail order={order} email={order.clientEmail} />
  ) : null;
}

function ReadyMail({
  order,
  email,
}: {
  order: WithPending<OrderDetail>;
  email: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(order.storeId);
  const { isConsolidated } = useStoreSelection();
  const runAction = useRunAction();
  const requestMail = useRequestReadyMail(order.id);
  const mail = useReadyMail(order.id);

  // A mail to an address that the client no longer has is offered again.
  if (mail?.sentAt && mail.recipient === email) {
    return (
      <Notice
        tone="success"
        icon={MailCheck}
        text={t('documents.mail.sent', {
          email,
          time: formatDateTime(mail.sentAt),
        })}
      />
    );
  }
  if (mail?.status === 'pending') {
    return (
      <Notice
        tone="info"
        icon={Clock}
        text={t(
          mail.attemptCount > 0
            ? 'documents.mail.retrying'
            : 'documents.mail.pending',
          { email },
        )}
      />
    );
  }
  if (mail === undefined || isConsolidated) {
    return null;
  }
  const hasFailed = mail?.status === 'failed';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Mail} tone={hasFailed ? 'danger' : 'success'} />
        <Column isFlexible>
          <Text variant="value">
            {t(
              hasFailed
                ? 'documents.mail.failedTitle'
                : 'documents.mail.offerTitle',
            )}
          </Text>
          <Text variant="secondary">
            {t(
              order.isPending
                ? 'documents.mail.waitingForSync'
                : 'documents.mail.offer',
              { email },
            )}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tinted"
        isCompact
        isDisabled={order.isPending}
        label={t('documents.mail.send')}
        onPress={() => runAction(requestMail)}
      />
    </Card>
  );
}
