import { useFocusEffect } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounts } from '../../api/counts/hooks';
import { useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { PagedList } from '../../components/PagedList';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import type { ScreenProps } from '../../types/routes';
import { renderCountListItem } from './components/CountListItem';
import { OpenCountCard } from './components/OpenCountCard';

export function CountsScreen({ navigation }: ScreenProps<'Counts'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const runInStore = useRunInStore();
  const openSession = (): void =>
    runInStore(() => navigation.navigate('CountSession'));
  // A draft is read on mount, so the card is mounted anew on each return from the session.
  const [focusCount, setFocusCount] = useState(0);
  useFocusEffect(useCallback(() => setFocusCount(count => count + 1), []));

  return (
    <AppScreen
      title={t('modules.Counts')}
      subtitle={store?.name ?? t('stores.consolidated')}
    >
      <PagedList
        list={useCounts()}
        renderItem={renderCountListItem}
        header={<OpenCountCard key={focusCount} onContinue={openSession} />}
        emptyState={{
          icon: ClipboardList,
          tone: 'accent',
          title: t('counts.emptyTitle'),
          guidance: t('counts.emptyGuidance'),
          action: { label: t('counts.countStock'), onPress: openSession },
        }}
      />
      <FloatingActionButton label={t('counts.new')} onPress={openSession} />
    </AppScreen>
  );
}
