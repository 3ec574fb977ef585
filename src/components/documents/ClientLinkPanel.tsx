import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClientLinkApi } from '../../api/links/clientLinks';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useStoreQuery } from '../../api/useStoreQuery';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { formatFullDate } from '../../documents/context';
import type { ClientLinkRead } from '../../http/generated';
import { usePlatform } from '../../platform/services';
import { useRunAction } from '../errors';
import { QueryView } from '../QueryView';
import { ReadOnlyNotice } from '../stores/ReadOnlyNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useConfirmation } from '../ui/Confirmation';
import { EmptyState } from '../ui/EmptyState';
import { Footer, ScrollContent } from '../ui/Screen';
import { Detail, DetailGrid } from '../ui/Section';
import { Divider } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { QrCode } from './QrCode';

interface ClientLinkPanelProps extends PropsWithChildren {
  api: ClientLinkApi;
  storeId: string;
  /** Says what the client's page shows. */
  description: string;
  /** The text that the client receives, in the company's language. */
  createMessage(url: string): string;
  onShared?(): Promise<unknown>;
}

/** Shares and revokes a record's link. Its children are notices, shown above the link. */
export function ClientLinkPanel({
  api,
  storeId,
  description,
  createMessage,
  onShared,
  children,
}: ClientLinkPanelProps): ReactNode {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const { isConsolidated } = useStoreSelection();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const runAction = useRunAction();
  const query = useStoreQuery(api.query);
  const createLink = useOnlineWrite(api.createWrite);
  const revokeLink = useOnlineWrite(api.revokeWrite);

  async function shareLink(): Promise<void> {
    const { url } = await createLink();
    if ((await share.shareText(createMessage(url))) === 'shared') {
      await onShared?.();
    }
  }

  async function showQrCode(): Promise<void> {
    await createLink();
    await onShared?.();
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.link.revokeTitle'),
      message: t('documents.link.revokeMessage'),
      confirmLabel: t('documents.link.revoke'),
      icon: Unlink,
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeLink();
      showToast({ text: t('documents.link.revoked') });
    }
  }

  return (
    <QueryView query={query}>
      {({ link }) => (
        <>
          <ScrollContent onRefresh={query.refetch}>
            <ReadOnlyNotice storeId={storeId} />
            {children}
            {link ? (
              <ActiveLinkCard
                link={link}
                storeId={storeId}
                description={description}
              />
            ) : (
              <Card>
                <EmptyState
                  icon={Link}
                  title={t('documents.link.emptyTitle')}
                  guidance={description}
                  action={
                    isConsolidated
                      ? undefined
                      : {
                          label: t('documents.link.showQrCode'),
                          onPress: () => runAction(showQrCode),
                        }
                  }
                />
              </Card>
            )}
            {link && !isConsolidated && (
              <Button
                variant="danger"
                isCompact
                icon={Unlink}
                label={t('documents.link.revoke')}
                onPress={() => runAction(confirmRevocation)}
              />
            )}
          </ScrollContent>
          {!isConsolidated && (
            <Footer>
              <Button
                isFlexible
                icon={Share2}
                label={t('documents.link.share')}
                onPress={() => runAction(shareLink)}
              />
            </Footer>
          )}
        </>
      )}
    </QueryView>
  );
}

function ActiveLinkCard({
  link,
  storeId,
  description,
}: {
  link: ClientLinkRead;
  storeId: string;
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(storeId);
  return (
    <Card>
      <QrCode content={link.url} label={t('documents.link.qrCode')} />
      <Text variant="value" align="center">
        {t('documents.link.scanHint')}
      </Text>
      <Text variant="secondary" align="center">
        {description}
      </Text>
      <Divider />
      <DetailGrid>
        <Detail label={t('documents.link.created')}>
          {formatter.formatDateTime(link.createdAt)}
        </Detail>
        <Detail label={t('documents.link.expires')}>
          {link.expiresAt
            ? formatFullDate(link.expiresAt, formatter)
            : t('documents.link.expiresAfterClosing')}
        </Detail>
      </DetailGrid>
    </Card>
  );
}
