import Store from 'lucide-react-native/icons/store';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createGoalsQuery } from '../../../api/reports/queries';
import { useStoreQuery } from '../../../api/useStoreQuery';
import {
  useAccount,
  usePermission,
  useStoreSelection,
} from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { QueryView } from '../../../components/QueryView';
import { useRunInStore } from '../../../components/stores/StorePrompt';
import { Avatar } from '../../../components/ui/Avatar';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingActionButton } from '../../../components/ui/FloatingActionButton';
import { IconTile } from '../../../components/ui/Icon';
import { ScrollContent } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Skeleton } from '../../../components/ui/Skeleton';
import { combineGoals } from '../../../domain/goals';
import type { GoalRead } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import { formatMonth } from '../reportTexts';
import { GoalListItem, GoalSummary } from './GoalCards';
import { GoalForm } from './GoalForm';
import { MonthStepper, type MonthControl } from './MonthStepper';

export function GoalsTab({ month, onChangeMonth }: MonthControl): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runInStore = useRunInStore();
  const canEdit = usePermission('goals.edit');
  const query = useStoreQuery(createGoalsQuery(month));
  const sheet = useToggle();
  const [editedGoal, setEditedGoal] = useState<GoalRead>();

  function openForm(goal?: GoalRead): void {
    setEditedGoal(goal);
    sheet.open();
  }

  const createGoal = (): void => runInStore(() => openForm());
  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <MonthStepper month={month} onChangeMonth={onChangeMonth} />
        <QueryView query={query} skeleton={<Skeleton cardCount={3} />}>
          {goals =>
            goals.length > 0 ? (
              <GoalList goals={goals} onEdit={openForm} />
            ) : (
              <EmptyState
                icon={Target}
                title={t('reports.noGoalTitle')}
                guidance={t(
                  canEdit
                    ? 'reports.noGoalGuidance'
                    : 'reports.noOwnGoalGuidance',
                )}
                action={
                  canEdit
                    ? { label: t('reports.setGoal'), onPress: createGoal }
                    : undefined
                }
              />
            )
          }
        </QueryView>
      </ScrollContent>
      {canEdit && (
        <FloatingActionButton
          label={t('reports.setGoal')}
          onPress={createGoal}
        />
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={
          editedGoal
            ? editedGoal.userName ?? t('reports.storeGoal')
            : t('reports.setGoal')
        }
        subtitle={formatMonth(formatter, month)}
      >
        <GoalForm
          month={month}
          goals={query.data ?? []}
          editedGoal={editedGoal}
          onDone={sheet.close}
        />
      </Sheet>
    </>
  );
}

function GoalList({
  goals,
  onEdit,
}: {
  goals: GoalRead[];
  onEdit(goal: GoalRead): void;
}): ReactNode {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { isConsolidated } = useStoreSelection();
  const canEdit = usePermission('goals.edit');
  const storeGoals = goals.filter(goal => goal.userId === null);
  const userGoals = goals.filter(goal => goal.userId !== null);
  const getStoreName = (goal: GoalRead): string =>
    stores.find(store => store.id === goal.storeId)?.name ?? '';

  if (!canEdit) {
    return goals.map(goal => (
      <GoalSummary key={goal.id} goal={goal} title={t('reports.ownGoal')} />
    ));
  }
  return (
    <>
      {!isConsolidated &&
        storeGoals.map(goal => (
          <GoalSummary
            key={goal.id}
            goal={goal}
            title={t('reports.storeGoal')}
            onEdit={() => onEdit(goal)}
          />
        ))}
      {isConsolidated && storeGoals.length > 0 && (
        <>
          <GoalSummary
            goal={combineGoals(storeGoals)}
            title={t(
              storeGoals.length === stores.length
                ? 'reports.allStores'
                : 'reports.storesWithGoal',
            )}
          />
          <Section title={t('reports.byStore')}>
            {storeGoals.map(goal => (
              <GoalListItem
                key={goal.id}
                goal={goal}
                title={getStoreName(goal)}
                leading={<IconTile icon={Store} tone="info" />}
              />
            ))}
          </Section>
        </>
      )}
      {userGoals.length > 0 && (
        <Section title={t('reports.team')}>
          {userGoals.map(goal => (
            <GoalListItem
              key={goal.id}
              goal={goal}
              title={goal.userName ?? ''}
              subtitle={isConsolidated ? getStoreName(goal) : undefined}
              leading={<Avatar name={goal.userName ?? ''} />}
              onEdit={isConsolidated ? undefined : () => onEdit(goal)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
