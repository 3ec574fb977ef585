import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { IconButton } from '../../components/ui/IconButton';
import { SwipeTabs, type SwipeTab } from '../../components/ui/SwipeTabs';
import type { EntryKind } from '../../http/generated';
import type { ScreenProps } from '../../types/routes';
import type { FinanceTabName } from '../../types/routes/finance';
import { CalendarTab } from './components/CalendarTab';
import { EntriesTab } from './components/EntriesTab';

export function FinanceScreen({
  navigation,
  route,
}: ScreenProps<'Finance'>): ReactNode {
  const { tab: requestedTab, status } = route.params ?? {};
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const runInStore = useRunInStore();
  const canEdit = usePermission('finance.edit');
  // A new entry starts with the kind of the list that was last on screen.
  const [kind, setKind] = useState<EntryKind>('receivable');
  const createEntry = (): void =>
    runInStore(() => navigation.navigate('NewFinanceEntry', { kind }));

  function createEntriesTab(
    name: 'receivables' | 'payables',
    tabKind: EntryKind,
  ): SwipeTab<FinanceTabName> {
    return {
      name,
      label: t(`finance.tabs.${name}`),
      render: () => (
        <EntriesTab
          kind={tabKind}
          initialStatus={name === requestedTab ? status : undefined}
          onFocus={setKind}
          onCreate={canEdit ? createEntry : undefined}
        />
      ),
    };
  }

  const tabs: Array<SwipeTab<FinanceTabName>> = [
    {
      name: 'calendar',
      label: t('finance.tabs.calendar'),
      render: () => <CalendarTab />,
    },
    createEntriesTab('receivables', 'receivable'),
    ...(canEdit ? [createEntriesTab('payables', 'payable')] : []),
  ];
  return (
    <AppScreen
      title={t('modules.Finance')}
      subtitle={store?.name ?? t('stores.consolidated')}
      trailing={
        canEdit && (
          <IconButton
            icon={Plus}
            label={t('finance.newEntry')}
            onPress={createEntry}
          />
        )
      }
    >
      <SwipeTabs
        tabs={tabs}
        initialTab={tabs.find(({ name }) => name === requestedTab)?.name}
      />
    </AppScreen>
  );
}
