import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createOrderTarget } from '../../../api/orders/orderMutation';
import {
  lockReportMutation,
  saveReportMutation,
} from '../../../api/orders/reportMutations';
import { useSubmitMutation } from '../../../api/useSubmitMutation';
import { useAccount } from '../../../auth/session';
import { getErrorText } from '../../../components/errors';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { DOCUMENT_TEXT_LENGTH } from '../../../domain/validation';
import type { OrderDetail } from '../../../http/generated';
import type { Draft } from '../../../offline/useDraft';
import type { ReportDraft } from './ReportDraft';

/** Stores a draft on each keystroke, and deletes it only once its text is in the queue. */
export function ReportEditor({
  order,
  draft,
}: {
  order: OrderDetail;
  draft: Draft<ReportDraft>;
}): ReactNode {
  const { t } = useTranslation();
  const { id, name } = useAccount();
  const submitMutation = useSubmitMutation();
  const requestConfirmation = useConfirmation();
  const [errorText, setErrorText] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  const savedText = order.report.text;
  const text = draft.value?.text ?? savedText;
  const isUnsaved = text !== savedText;
  const wasChangedMeanwhile =
    isUnsaved && !isSaving && draft.value?.baseText !== savedText;
  const target = createOrderTarget(order);

  function changeText(newText: string): void {
    setErrorText(undefined);
    draft
      .setValue({ text: newText, baseText: draft.value?.baseText ?? savedText })
      .catch(() => setErrorText(t('problems.storage_full')));
  }

  async function saveReport(shouldLock: boolean): Promise<void> {
    setIsSaving(true);
    try {
      if (isUnsaved) {
        await submitMutation(saveReportMutation, {
          ...target,
          text,
          expectedText: savedText,
        });
      }
      await draft.setValue(null);
      if (shouldLock) {
        await submitMutation(lockReportMutation, {
          ...target,
          expectedText: text,
          lockedBy: { id, name },
        });
      }
    } catch (error) {
      setErrorText(getErrorText(t, error));
    }
    setIsSaving(false);
  }

  async function lockReport(): Promise<void> {
    if (text.trim() === '') {
      setErrorText(t('problems.report_empty'));
    } else if (
      await requestConfirmation({
        icon: Lock,
        title: t('report.lockTitle'),
        message: t('report.lockMessage'),
        confirmLabel: t('report.lock'),
      })
    ) {
      await saveReport(true);
    }
  }

  const isTooLong = text.length > DOCUMENT_TEXT_LENGTH;
  return (
    <>
      {wasChangedMeanwhile && (
        <Card>
          <Notice text={t('report.changedMeanwhile')} />
          <Text selectable>{savedText}</Text>
        </Card>
      )}
      <Card>
        <TextField
          label={t('report.title')}
          placeholder={t('report.placeholder')}
          multiline
          minHeight={220}
          value={text}
          readOnly={isSaving}
          onChangeText={changeText}
          error={isTooLong ? t('validation.tooLong') : errorText}
          hint={
            text
              ? t(isUnsaved ? 'report.draftHint' : 'report.savedHint')
              : undefined
          }
        />
        <Row>
          <Button
            variant="secondary"
            isCompact
            isFlexible
            label={t('actions.save')}
            isDisabled={isTooLong}
            onPress={() => saveReport(false)}
          />
          <Button
            variant="tinted"
            isCompact
            isFlexible
            icon={Lock}
            label={t('report.lock')}
            isDisabled={isTooLong}
            onPress={lockReport}
          />
        </Row>
      </Card>
    </>
  );
}
