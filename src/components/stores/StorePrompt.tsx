import Store from 'lucide-react-native/icons/store';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useAuthenticator,
  useStoreSelection,
} from '../../auth/session';
import { useRequiredContext } from '../../state/useRequiredContext';
import { ActionSheet } from '../ui/ActionSheet';

type RunInStore = (action: () => void) => void;

const StorePromptContext = createContext<RunInStore | null>(null);

/** Wrap each create action in it: in the consolidated view it first asks for a store. */
export function useRunInStore(): RunInStore {
  return useRequiredContext(StorePromptContext, 'StorePromptProvider');
}

export function StorePromptProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  const { stores } = useAccount();
  const { isConsolidated } = useStoreSelection();
  const [waiting, setWaiting] = useState<{ action(): void }>();
  const runInStore = useCallback<RunInStore>(
    action => (isConsolidated ? setWaiting({ action }) : action()),
    [isConsolidated],
  );

  return (
    <StorePromptContext value={runInStore}>
      {children}
      <ActionSheet
        isOpen={waiting !== undefined}
        onClose={() => setWaiting(undefined)}
        title={t('stores.choose')}
        subtitle={t('stores.createNeedsStore')}
        actions={stores.map(store => ({
          label: store.name,
          description: store.address ?? undefined,
          icon: Store,
          onPress: () =>
            authenticator.selectStore(store.id).finally(waiting?.action),
        }))}
      />
    </StorePromptContext>
  );
}
