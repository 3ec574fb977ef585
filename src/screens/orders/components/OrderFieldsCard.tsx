import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { usePermission } from '../../../auth/session';
import { FormDateField } from '../../../components/form/FormDateField';
import { FormMemberField } from '../../../components/form/FormMemberField';
import { FormTextField } from '../../../components/form/FormTextField';
import type { Form } from '../../../components/form/useZodForm';
import { StatusBadge } from '../../../components/StatusBadge';
import { Card } from '../../../components/ui/Card';
import { PickerField } from '../../../components/ui/PickerField';
import { Row, WrapCell } from '../../../components/ui/Stack';
import { PRIORITIES } from '../../../domain/orders';
import type { Priority } from '../../../http/generated';
import type { OrderFields } from '../orderForm';

export function OrderFieldsCard<Values extends OrderFields, Output>(props: {
  form: Form<Values, Output>;
}): ReactNode {
  // react-hook-form's types are invariant, so a form with more fields needs the cast.
  const form = props.form as unknown as Form<OrderFields>;
  const { t } = useTranslation();
  const canAssign = usePermission('orders.assign');
  return (
    <Card>
      <FormTextField
        form={form}
        name="fault"
        label={t('orders.fields.fault')}
        placeholder={t('orders.faultPlaceholder')}
        multiline
      />
      {canAssign && (
        <FormMemberField
          form={form}
          name="technicianId"
          label={t('orders.fields.technicianId')}
          emptyLabel={t('orders.unassigned')}
        />
      )}
      <Row isWrapping gap="md" align="flex-start">
        <WrapCell>
          <Controller
            control={form.control}
            name="priority"
            render={({ field }) => (
              <PickerField<Priority>
                label={t('orders.fields.priority')}
                options={PRIORITIES.map(value => ({
                  value,
                  label: t(`orders.priority.${value}`),
                }))}
                value={field.value}
                renderValue={priority => (
                  <StatusBadge
                    status={priority}
                    label={t(`orders.priority.${priority}`)}
                  />
                )}
                onChange={field.onChange}
              />
            )}
          />
        </WrapCell>
        <DueCell>
          <FormDateField
            form={form}
            name="dueAt"
            mode="datetime"
            label={t('orders.fields.dueAt')}
            emptyLabel={t('orders.noDueDate')}
          />
        </DueCell>
      </Row>
    </Card>
  );
}

// Wide enough for a date and a time; on a narrow phone the field takes its own line.
const DueCell = styled(WrapCell)`
  min-width: 170px;
`;
