import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useMembers } from '../../../api/members/queries';
import { deleteGoalWrite, setGoalWrite } from '../../../api/reports/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormatter } from '../../../auth/useFormatter';
import { getErrorText } from '../../../components/errors';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { SheetForm } from '../../../components/form/SheetForm';
import {
  useFieldErrorText,
  useZodForm,
} from '../../../components/form/useZodForm';
import { Button } from '../../../components/ui/Button';
import { useConfirmation } from '../../../components/ui/Confirmation';
import { Notice } from '../../../components/ui/Notice';
import { PickerField } from '../../../components/ui/PickerField';
import { positiveCents } from '../../../domain/validation';
import type { GoalRead } from '../../../http/generated';
import { useNewId } from '../../../state/useNewId';

// The picker's value for a goal without a user.
const STORE_OPTION = 'store';

const goalSchema = z.object({ userId: z.string(), targetCents: positiveCents });

interface GoalFormProps {
  month: string;
  /** The month's goals in the selected store. */
  goals: GoalRead[];
  /** Undefined sets a new goal. */
  editedGoal?: GoalRead;
  onDone(): void;
}

export function GoalForm({
  month,
  goals,
  editedGoal,
  onDone,
}: GoalFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getFieldErrorText = useFieldErrorText();
  const requestConfirmation = useConfirmation();
  const setGoal = useOnlineWrite(setGoalWrite);
  const deleteGoal = useOnlineWrite(deleteGoalWrite);
  const id = useNewId();
  const options = [
    { value: STORE_OPTION, label: t('reports.wholeStore') },
    ...useMembers().map(member => ({ value: member.id, label: member.name })),
  ];
  const findGoal = (value: string): GoalRead | undefined =>
    goals.find(goal => (goal.userId ?? STORE_OPTION) === value);
  const initialUserId = editedGoal
    ? editedGoal.userId
    : options.find(option => !findGoal(option.value))?.value;
  const form = useZodForm(goalSchema, {
    userId: initialUserId ?? STORE_OPTION,
    targetCents: editedGoal?.targetCents ?? null,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'userId',
  });
  const replacedGoal =
    editedGoal || form.formState.isSubmitSuccessful
      ? undefined
      : findGoal(field.value);

  async function saveGoal({
    userId,
    targetCents,
  }: z.output<typeof goalSchema>): Promise<void> {
    await setGoal({
      id,
      month,
      targetCents,
      userId: userId === STORE_OPTION ? null : userId,
    });
    onDone();
  }

  async function removeGoal(goalId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reports.removeTitle'),
      message: t('reports.removeMessage'),
      confirmLabel: t('reports.removeGoal'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteGoal(goalId).then(onDone, error =>
        form.setError('root', { message: getErrorText(t, error) }),
      );
    }
  }

  return (
    <>
      <SheetForm
        form={form}
        submitLabel={t('reports.saveGoal')}
        onSubmit={saveGoal}
      >
        {!editedGoal && (
          <PickerField
            label={t('reports.goalFor')}
            options={options}
            value={field.value}
            error={getFieldErrorText(fieldState.error)}
            onChange={field.onChange}
          />
        )}
        <FormNumberField
          form={form}
          name="targetCents"
          kind="money"
          label={t('reports.target')}
        />
        {replacedGoal && (
          <Notice
            text={t('reports.replacesGoal', {
              amount: formatMoney(replacedGoal.targetCents),
            })}
          />
        )}
      </SheetForm>
      {editedGoal && (
        <Button
          isCompact
          variant="danger"
          label={t('reports.removeGoal')}
          onPress={() => removeGoal(editedGoal.id)}
        />
      )}
    </>
  );
}
