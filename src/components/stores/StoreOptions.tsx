import Layers from 'lucide-react-native/icons/layers';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSOLIDATED_STORE_ID } from '../../auth/Authenticator';
import {
  useAccount,
  useAuthenticator,
  usePermission,
  useSession,
} from '../../auth/session';
import { IconTile } from '../ui/Icon';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';
import type { SheetControl } from '../ui/Sheet';

/** The user's stores, and the consolidated view where the role has it. */
export function useStoreOptions(): Array<SheetOption<string>> {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const canConsolidate =
    usePermission('stores.consolidate') && stores.length > 0;
  const consolidated = {
    value: CONSOLIDATED_STORE_ID,
    label: t('stores.consolidated'),
    description: t('stores.consolidatedDescription'),
    leading: <IconTile icon={Layers} tone="accent" />,
  };
  return [
    ...stores.map(store => ({
      value: store.id,
      label: store.name,
      description: store.address,
      leading: <IconTile icon={Store} tone="info" />,
    })),
    ...(canConsolidate ? [consolidated] : []),
  ];
}

export function StoreSwitchSheet(sheetProps: SheetControl): ReactNode {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('stores.switch')}
      options={useStoreOptions()}
      value={useSession().storeId ?? undefined}
      onChange={storeId => authenticator.selectStore(storeId)}
    />
  );
}
