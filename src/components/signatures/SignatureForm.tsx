import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { createSignatureMutation } from '../../api/signatures/mutations';
import { useSubmitMutation } from '../../api/useSubmitMutation';
import { useAccount } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import type { Stroke } from '../../domain/strokes';
import { requiredText } from '../../domain/validation';
import type { OrderSummary, SignatureKind } from '../../http/generated';
import { useConnection } from '../../offline/contexts';
import { useNewId } from '../../state/useNewId';
import { FormTextField } from '../form/FormTextField';
import { SheetForm } from '../form/SheetForm';
import { useFieldErrorText, useZodForm } from '../form/useZodForm';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PAD_SIZE, SignaturePad } from './SignaturePad';

const signatureSchema = z.object({
  signerName: requiredText,
  strokes: z
    .custom<Stroke[]>()
    .refine(strokes => strokes.length > 0, 'signatureEmpty'),
});

/** What a signature is given for. */
export interface SignatureTarget {
  kind: SignatureKind;
  storeId: string;
  clientName: string;
  appointmentId?: string;
  /** Its total is shown to the signer and stored with the signature. */
  order?: Pick<OrderSummary, 'id' | 'totalCents'>;
}

export function SignatureForm({
  target,
  onSaved,
}: {
  target: SignatureTarget;
  onSaved(): void;
}): ReactNode {
  const { kind, storeId, clientName, appointmentId, order } = target;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const account = useAccount();
  const { clock } = useConnection();
  const submitMutation = useSubmitMutation();
  const getFieldErrorText = useFieldErrorText();
  const id = useNewId();
  const form = useZodForm(signatureSchema, {
    signerName: clientName,
    strokes: [],
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'strokes',
  });

  async function saveSignature(
    values: z.output<typeof signatureSchema>,
  ): Promise<void> {
    await submitMutation(createSignatureMutation, {
      signature: {
        ...values,
        ...PAD_SIZE,
        id,
        kind,
        storeId,
        orderId: order?.id ?? null,
        appointmentId: appointmentId ?? null,
        totalCents: order?.totalCents ?? null,
        totalChanged: false,
        signedAt: clock.getCurrentTime().toISOString(),
        userId: account.id,
        userName: account.name,
      },
    });
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      submitLabel={t('fieldWork.signatures.save')}
      onSubmit={saveSignature}
    >
      <FormTextField
        form={form}
        name="signerName"
        autoCapitalize="words"
        label={t('fieldWork.signatures.signerName')}
      />
      <Column gap="sm">
        <Row justify="space-between" isWrapping>
          <Column>
            {order && (
              <Text variant="label">
                {t('fieldWork.signatures.orderTotal')}
              </Text>
            )}
            {order && (
              <Text variant="barTitle">{formatMoney(order.totalCents)}</Text>
            )}
          </Column>
          <Button
            variant="link"
            icon={Eraser}
            label={t('fieldWork.signatures.clear')}
            isDisabled={field.value.length === 0}
            onPress={() => field.onChange([])}
          />
        </Row>
        <Field error={getFieldErrorText(fieldState.error)}>
          <SignaturePad
            strokes={field.value}
            hasError={fieldState.invalid}
            onChange={field.onChange}
          />
        </Field>
      </Column>
    </SheetForm>
  );
}
