import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NextVisit } from '../../components/agenda/NextVisit';
import { RunningTimerCard } from '../../components/time/RunningTimerCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { FloatingActionButton } from '../../components/ui/FloatingActionButton';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { DueOrders } from './components/DueOrders';
import { HomeTopBar } from './components/HomeTopBar';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const runInStore = useRunInStore();
  return (
    <Screen>
      <HomeTopBar />
      <OfflineBanner />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <RunningTimerCard />
        <NextVisit />
        <DueOrders />
      </ScrollContent>
      <FloatingActionButton
        label={t('orders.new')}
        onPress={() => runInStore(() => navigation.navigate('NewOrder'))}
      />
    </Screen>
  );
}
