import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../../components/form/useDiscardConfirmation';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useDraft, type Draft } from '../../../offline/useDraft';

export interface ReportDraft {
  text: string;
  /** The saved text that the user started from. */
  baseText: string;
}

export function useReportDraft(orderId: string): Draft<ReportDraft> {
  return useDraft(`report:${orderId}`);
}

/** Keeps a draft readable after its report was locked or its order was taken away. */
export function UnsavedDraftCard({
  draft,
}: {
  draft: Draft<ReportDraft>;
}): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  if (!draft.value) {
    return null;
  }
  return (
    <Card>
      <Text variant="action" color="warning">
        {t('report.unsavedDraft')}
      </Text>
      <Text selectable>{draft.value.text}</Text>
      <Button
        variant="secondary"
        isCompact
        label={t('report.discardDraft')}
        onPress={async () => (await confirmDiscard()) && draft.setValue(null)}
      />
    </Card>
  );
}
