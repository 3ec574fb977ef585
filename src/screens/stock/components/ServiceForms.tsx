import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import {
  createServiceWrite,
  deleteServiceWrite,
  editServiceWrite,
} from '../../../api/services/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormatter } from '../../../auth/useFormatter';
import { getErrorText } from '../../../components/errors';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { FormTextField } from '../../../components/form/FormTextField';
import { SheetForm } from '../../../components/form/SheetForm';
import { useSaveEdit } from '../../../components/form/useSaveEdit';
import { useZodForm, type Form } from '../../../components/form/useZodForm';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { requiredCents, requiredText } from '../../../domain/validation';
import type { ServicePriceRead } from '../../../http/generated';
import { useNewId } from '../../../state/useNewId';

const serviceSchema = z.object({
  name: requiredText,
  priceCents: requiredCents,
});

type ServiceValues = z.output<typeof serviceSchema>;

function ServiceFields({
  form,
}: {
  form: Form<z.input<typeof serviceSchema>, ServiceValues>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextField="priceCents"
        label={t('stock.fields.name')}
      />
      <FormNumberField
        form={form}
        name="priceCents"
        kind="money"
        label={t('stock.fields.priceCents')}
      />
    </>
  );
}

export function NewServiceForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const id = useNewId();
  const createService = useOnlineWrite(createServiceWrite);
  const form = useZodForm(serviceSchema, { name: '', priceCents: null });
  return (
    <SheetForm
      form={form}
      submitLabel={t('services.save')}
      onSubmit={values => createService({ id, ...values }).then(onDone)}
    >
      <ServiceFields form={form} />
    </SheetForm>
  );
}

export function EditServiceForm({
  service,
  onDone,
}: {
  service: ServicePriceRead;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const requestConfirmation = useConfirmation();
  const editService = useOnlineWrite(editServiceWrite);
  const deleteService = useOnlineWrite(deleteServiceWrite);
  const { name, priceCents } = service;
  const form = useZodForm(serviceSchema, { name, priceCents });
  const saveEdit = useSaveEdit<ServiceValues>({
    original: service,
    send: edit => editService({ serviceId: service.id, edit }),
    describeConflict: current =>
      `${current.name} · ${formatMoney(current.priceCents)}`,
    onSaved: onDone,
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('services.deleteTitle', { name }),
      message: t('services.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteService(service).then(onDone, error =>
        form.setError('root', { message: getErrorText(t, error) }),
      );
    }
  }

  return (
    <>
      <SheetForm
        form={form}
        submitLabel={t('actions.saveChanges')}
        onSubmit={saveEdit}
      >
        <ServiceFields form={form} />
      </SheetForm>
      <Button
        variant="danger"
        isCompact
        label={t('services.delete')}
        onPress={confirmAndDelete}
      />
    </>
  );
}
