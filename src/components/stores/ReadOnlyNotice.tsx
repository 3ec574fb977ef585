import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useAuthenticator,
  useStoreSelection,
} from '../../auth/session';
import { Notice } from '../ui/Notice';

/** Returns the name of `storeId` in the consolidated view, where rows of several stores mix. */
export function useConsolidatedStoreName(storeId: string): string | undefined {
  const { stores } = useAccount();
  return useStoreSelection().isConsolidated
    ? stores.find(store => store.id === storeId)?.name
    : undefined;
}

/** In the consolidated view, offers to switch to the store of the record on screen. */
export function ReadOnlyNotice({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  const store = useConsolidatedStoreName(storeId);
  if (!store) {
    return null;
  }
  const action = {
    label: t('stores.switchTo', { store }),
    onPress: () => authenticator.selectStore(storeId),
  };
  return (
    <Notice
      tone="info"
      icon={Layers}
      text={t('stores.readOnly')}
      action={action}
    />
  );
}
