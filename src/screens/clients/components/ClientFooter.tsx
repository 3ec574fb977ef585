import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../auth/session';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { Footer } from '../../../components/ui/Screen';
import { useToggle } from '../../../state/useToggle';
import type { ClientParam } from '../../../types/routes/orders';

const OTHER_RECORDS = [
  {
    route: 'NewCall',
    icon: PhoneIncoming,
    tone: 'info',
    permission: 'calls.edit',
  },
  {
    route: 'NewQuote',
    icon: FileText,
    tone: 'warning',
    permission: 'quotes.edit',
  },
  {
    route: 'NewAppointment',
    icon: CalendarPlus,
    tone: 'success',
    permission: 'appointments.edit',
  },
] as const;

/** Starts an order, or another record that the role may create, for `client`. */
export function ClientFooter({ client }: { client: ClientParam }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const sheet = useToggle();
  const actions = OTHER_RECORDS.filter(({ permission }) =>
    permissions.includes(permission),
  ).map(({ route, icon, tone }) => ({
    label: t(`clients.create.${route}`),
    icon,
    tone,
    onPress: () => navigation.navigate(route, { client }),
  }));
  return (
    <Footer>
      {actions.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('clients.create.more')}
          accessibilityLabel={t('actions.more')}
          onPress={sheet.open}
        />
      )}
      <Button
        isFlexible
        label={t('orders.new')}
        onPress={() => navigation.navigate('NewOrder', { client })}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isGrid
        title={t('clients.create.title')}
        subtitle={client.name}
        actions={actions}
      />
    </Footer>
  );
}
