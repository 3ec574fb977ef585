import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { bookAppointmentWrite } from '../../api/appointments/writes';
import { useOnlineWrite } from '../../api/useOnlineWrite';
import { useStoreSelection } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import { FormClientRow } from '../../components/clients/FormClientRow';
import { FormMemberField } from '../../components/form/FormMemberField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Card, RowCard } from '../../components/ui/Card';
import { useToast } from '../../components/ui/Toast';
import { createTimeRange } from '../../domain/agenda';
import { useNewId } from '../../state/useNewId';
import type { ScreenProps } from '../../types/routes';
import { OrderField } from './components/OrderField';
import { SlotFields } from './components/SlotFields';
import {
  DEFAULT_DURATION_MINUTES,
  getDefaultStart,
  newAppointmentSchema,
} from './visitForms';

export function NewAppointmentScreen({
  navigation,
  route: { params },
}: ScreenProps<'NewAppointment'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const { getToday, timeZone, formatDateTime } = useFormatter();
  const showToast = useToast();
  const bookAppointment = useOnlineWrite(bookAppointmentWrite);
  const id = useNewId();
  const form = useZodForm(newAppointmentSchema, {
    client: params?.client ?? null,
    orderId: params?.orderId ?? null,
    userId: params?.technicianId ?? null,
    startAt: getDefaultStart(params?.day ?? getToday(), timeZone, new Date()),
    durationMinutes: DEFAULT_DURATION_MINUTES,
    instructions: '',
  });
  const [client, orderId, userId] = useWatch({
    control: form.control,
    name: ['client', 'orderId', 'userId'],
  });

  async function saveAppointment(
    values: z.output<typeof newAppointmentSchema>,
  ): Promise<void> {
    await bookAppointment({
      id,
      clientId: values.client.id,
      orderId: values.orderId,
      userId: values.userId,
      instructions: values.instructions,
      ...createTimeRange(values.startAt, values.durationMinutes),
    });
    showToast({
      text: t('agenda.booked', { time: formatDateTime(values.startAt) }),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('agenda.book')}
      subtitle={store?.name}
      submitLabel={t('agenda.saveVisit')}
      onSubmit={saveAppointment}
    >
      <RowCard>
        <FormClientRow
          form={form}
          name="client"
          isFixed={params?.orderId !== undefined}
          onChange={() => form.setValue('orderId', null)}
        />
      </RowCard>
      <Card>
        <FormMemberField
          form={form}
          name="userId"
          label={t('agenda.fields.technician')}
        />
        <SlotFields
          form={form}
          startLabel={t('agenda.fields.start')}
          userId={userId}
          appointmentId={id}
        />
      </Card>
      <Card>
        {client && (
          <OrderField
            clientId={client.id}
            value={orderId}
            onChange={value =>
              form.setValue('orderId', value, { shouldDirty: true })
            }
          />
        )}
        <FormTextField
          form={form}
          name="instructions"
          label={t('agenda.fields.instructions')}
          placeholder={t('agenda.instructionsPlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
