import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMoneyWrite,
  type MoneyWrite,
  type ResendableWrite,
} from '../../api/finance/useMoneyWrite';
import { isConnectionError } from '../../http/ApiError';
import { AppScreen } from '../AppScreen';
import { getErrorText } from '../errors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/Screen';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { useAnnouncement } from '../ui/useAnnouncement';

interface UnconfirmedWriteProps<Result> {
  write: ResendableWrite<Result>;
  onConfirmed?(result: Result): void;
}

/** Replaces a money form until the write whose response was lost has been resent. */
export function UnconfirmedWritePanel<Result>({
  write,
  onConfirmed,
}: UnconfirmedWriteProps<Result>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isStillOffline, setIsStillOffline] = useState(false);
  const title = t(`finance.unconfirmed.${write.type}`);
  useAnnouncement(title);

  async function resendWrite(): Promise<void> {
    setIsStillOffline(false);
    try {
      const result = await write.resend();
      showToast({
        text: t('finance.unconfirmed.confirmed', { summary: write.summary }),
      });
      onConfirmed?.(result);
    } catch (error) {
      if (isConnectionError(error)) {
        setIsStillOffline(true);
      } else {
        // A refusal unmounts this panel, so it cannot show the reason itself.
        showToast({ tone: 'danger', text: getErrorText(t, error) });
      }
    }
  }

  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text>{write.summary}</Text>
      </Column>
      <Notice text={t('finance.unconfirmed.guidance')} />
      {isStillOffline && (
        <Notice tone="danger" text={t('problems.connection_needed')} />
      )}
      <Button
        isCompact
        label={t('finance.unconfirmed.resend')}
        onPress={resendWrite}
      />
    </Column>
  );
}

export function UnconfirmedWriteScreen<Result>({
  title,
  ...panelProps
}: UnconfirmedWriteProps<Result> & { title: string }): ReactNode {
  return (
    <AppScreen kind="form" title={title}>
      <ScrollContent>
        <Card>
          <UnconfirmedWritePanel {...panelProps} />
        </Card>
      </ScrollContent>
    </AppScreen>
  );
}

/** Renders nothing unless a write of this type is unconfirmed. */
export function UnconfirmedWriteCard<Input, Result>({
  definition,
}: {
  definition: MoneyWrite<Input, Result>;
}): ReactNode {
  const { unconfirmed } = useMoneyWrite(definition);
  return (
    unconfirmed && (
      <Card>
        <UnconfirmedWritePanel write={unconfirmed} />
      </Card>
    )
  );
}
