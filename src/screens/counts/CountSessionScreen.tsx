import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { useRunInStore } from '../../components/stores/StorePrompt';
import { EmptyState } from '../../components/ui/EmptyState';
import { CountEditor } from './components/CountEditor';

export function CountSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useStoreSelection();
  const runInStore = useRunInStore();
  const canCount = usePermission('counts.edit');

  if (canCount && store) {
    return <CountEditor storeName={store.name} />;
  }
  return (
    <AppScreen title={t('counts.countStock')}>
      {canCount ? (
        <EmptyState
          icon={Layers}
          title={t('stores.consolidated')}
          guidance={t('stores.createNeedsStore')}
          action={{
            label: t('stores.choose'),
            onPress: () => runInStore(() => {}),
          }}
        />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('states.forbiddenTitle')}
          guidance={t('states.forbidden')}
        />
      )}
    </AppScreen>
  );
}
