import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useFormatter } from '../../auth/useFormatter';
import { requiredText } from '../../domain/validation';
import type { CorrectionRead } from '../../http/generated';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useZodForm } from '../form/useZodForm';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetControl } from '../ui/Sheet';
import { useToast } from '../ui/Toast';

const correctionSchema = z.object({ reason: requiredText });

interface CorrectionSheetProps extends SheetControl {
  /** Also the label of the submit button. */
  title: string;
  subtitle: string;
  /** Says what will happen. */
  warning: string;
  successText: string;
  onSubmit(reason: string): Promise<unknown>;
}

/** Asks for the reason of a void or a reversal. */
export function CorrectionSheet(props: CorrectionSheetProps): ReactNode {
  const { isOpen, onClose, title, subtitle } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <CorrectionForm {...props} />
    </Sheet>
  );
}

function CorrectionForm({
  title,
  warning,
  successText,
  onSubmit,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useZodForm(correctionSchema, { reason: '' });
  return (
    <SheetForm
      form={form}
      submitLabel={title}
      isDestructive
      onSubmit={async ({ reason }) => {
        await onSubmit(reason);
        showToast({ text: successText });
        onClose();
      }}
    >
      <Notice text={warning} />
      <FormTextField
        form={form}
        name="reason"
        label={t('finance.fields.reason')}
        hint={t('finance.reasonHint')}
        returnKeyType="done"
      />
    </SheetForm>
  );
}

interface CorrectionNoticeProps {
  type: 'void' | 'reversal';
  correction: CorrectionRead;
  storeId: string;
}

/** Who voided or reversed a record, when and why. */
export function CorrectionNotice({
  type,
  correction: { user, at, reason },
  storeId,
}: CorrectionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(storeId);
  const heading = t(`finance.corrections.${type}`, {
    name: user.name,
    time: formatDateTime(at),
  });
  return (
    <Notice
      tone="neutral"
      icon={Undo2}
      text={reason ? `${heading}\n${reason}` : heading}
    />
  );
}
