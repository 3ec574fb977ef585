import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../auth/session';
import { useRunInStore } from '../../../components/stores/StorePrompt';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { FloatingActionButton } from '../../../components/ui/FloatingActionButton';
import { useToggle } from '../../../state/useToggle';

const FORMS = [
  { route: 'NewOrder', icon: Wrench, tone: 'info', permission: null },
  { route: 'NewClient', icon: UserPlus, tone: 'info', permission: null },
  { route: 'NewCall', icon: Phone, tone: 'accent', permission: 'calls.edit' },
  {
    route: 'NewQuote',
    icon: FileText,
    tone: 'warning',
    permission: 'quotes.edit',
  },
  {
    route: 'NewAppointment',
    icon: CalendarPlus,
    tone: 'info',
    permission: 'appointments.edit',
  },
  {
    route: 'NewSale',
    icon: ShoppingBag,
    tone: 'success',
    permission: 'sales.create',
  },
] as const;

/** Home's "+" button and its grid of the records that the role may create. */
export function QuickAdd(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const runInStore = useRunInStore();
  const sheet = useToggle();
  const actions = FORMS.filter(
    ({ permission }) => permission === null || permissions.includes(permission),
  ).map(({ route, icon, tone }) => ({
    label: t(`quickAdd.${route}`),
    icon,
    tone,
    onPress: () => runInStore(() => navigation.navigate(route)),
  }));
  return (
    <>
      <FloatingActionButton label={t('quickAdd.title')} onPress={sheet.open} />
      <ActionSheet
        isGrid
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('quickAdd.title')}
        actions={actions}
      />
    </>
  );
}
