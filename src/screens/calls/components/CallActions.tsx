import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeCallWrite } from '../../../api/calls/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { usePermission } from '../../../auth/session';
import { useRunAction } from '../../../components/errors';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { Footer } from '../../../components/ui/Screen';
import type { CallSummary } from '../../../http/generated';

/** The next steps of an open call. */
export function CallFooter({
  call: { id, subject, client },
}: {
  call: CallSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canQuote = usePermission('quotes.edit');
  return (
    <Footer>
      {canQuote && (
        <Button
          variant="secondary"
          label={t('calls.quote')}
          accessibilityLabel={t('orders.createQuote')}
          onPress={() =>
            navigation.navigate('NewQuote', { client, callId: id })
          }
        />
      )}
      <Button
        isFlexible
        label={t('calls.convert')}
        onPress={() =>
          navigation.navigate('NewOrder', { client, call: { id, subject } })
        }
      />
    </Footer>
  );
}

export function CloseCallButton({ callId }: { callId: string }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const closeCall = useOnlineWrite(closeCallWrite);

  async function confirmAndClose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Archive,
      title: t('calls.closeTitle'),
      message: t('calls.closeMessage'),
      confirmLabel: t('calls.close'),
      cancelLabel: t('calls.keepOpen'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => closeCall({ callId }));
    }
  }

  return (
    <Button
      variant="danger"
      isCompact
      icon={Archive}
      label={t('calls.close')}
      onPress={confirmAndClose}
    />
  );
}
