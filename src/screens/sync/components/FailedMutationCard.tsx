import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { describeMutation, getReapplication } from '../../../api/syncActions';
import { useFormatter } from '../../../auth/useFormatter';
import { getProblemText, useRunAction } from '../../../components/errors';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useOfflineStore } from '../../../offline/contexts';
import type { QueueEntry } from '../../../offline/mutation';
import type { Tone } from '../../../theme/themes';
import { FailedMutationPreview } from './FailedMutationPreview';

/** A conflict or a refusal, with both versions. It stays until the user reapplies or discards it. */
export function FailedMutationCard({
  entry,
}: {
  entry: QueueEntry;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(entry.storeId);
  const { queue } = useOfflineStore();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const { title, localText, serverText } = describeMutation(
    entry,
    t,
    formatter,
  );
  const reapplication = getReapplication(entry);

  async function discardMutation(): Promise<void> {
    const confirmation = {
      icon: Trash,
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await runAction(() => queue.remove(entry.id));
    }
  }

  return (
    <Card>
      <Row gap="md">
        <FailedMutationPreview entry={entry} />
        <Column isFlexible>
          <Text variant="value">{title}</Text>
          <Text variant="secondary">{getProblemText(t, entry.problem)}</Text>
        </Column>
      </Row>
      {serverText !== undefined && (
        <Version
          tone="neutral"
          label={t('sync.savedVersion')}
          text={serverText || t('sync.empty')}
        />
      )}
      {localText !== undefined && (
        <Version
          tone="info"
          label={t('sync.yourCopy', {
            time: formatter.formatDateTime(entry.occurredAt),
          })}
          text={localText || t('sync.empty')}
        />
      )}
      <Row>
        <Button
          variant="secondary"
          isCompact
          isFlexible
          label={t('sync.discardMine')}
          onPress={discardMutation}
        />
        {reapplication && (
          <Button
            isCompact
            isFlexible
            label={t(
              reapplication.isOverwrite ? 'sync.useMine' : 'actions.retry',
            )}
            onPress={() =>
              runAction(() => queue.reapply(entry.id, reapplication.payload))
            }
          />
        )}
      </Row>
    </Card>
  );
}

function Version({
  tone,
  label,
  text,
}: {
  tone: Tone;
  label: string;
  text: string;
}): ReactNode {
  return (
    <VersionBox $tone={tone}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </VersionBox>
  );
}

const VersionBox = styled.View<{ $tone: Tone }>`
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].fill};
`;
