import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../auth/session';
import { ActionSheet } from '../components/ui/ActionSheet';
import type { SheetControl } from '../components/ui/Sheet';

const MODULES = [
  { route: 'Calls', icon: Phone, tone: 'info', permission: 'calls.edit' },
  { route: 'Quotes', icon: FileText, tone: 'warning', permission: null },
  { route: 'Stock', icon: Package, tone: 'accent', permission: null },
  {
    route: 'Counts',
    icon: ClipboardList,
    tone: 'accent',
    permission: 'counts.edit',
  },
  {
    route: 'Sales',
    icon: ShoppingBag,
    tone: 'success',
    permission: 'sales.create',
  },
  {
    route: 'Finance',
    icon: Wallet,
    tone: 'success',
    permission: 'receivables.view',
  },
  { route: 'Reports', icon: ChartColumn, tone: 'info', permission: null },
  { route: 'Sync', icon: RefreshCw, tone: 'neutral', permission: null },
  { route: 'Settings', icon: Settings, tone: 'neutral', permission: null },
] as const;

/** The sheet behind the More tab, with the modules that the role may use. */
export function ModuleMenu(sheetProps: SheetControl): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const actions = MODULES.filter(
    ({ permission }) => permission === null || permissions.includes(permission),
  ).map(({ route, icon, tone }) => ({
    label: t(`modules.${route}`),
    icon,
    tone,
    onPress: () => navigation.navigate(route),
  }));
  return (
    <ActionSheet
      {...sheetProps}
      isGrid
      title={t('tabs.More')}
      actions={actions}
    />
  );
}
