import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthenticator } from '../../../auth/session';
import { useRunInStore } from '../../../components/stores/StorePrompt';
import { RowCard } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useOpenUrl } from '../../../components/useOpenUrl';
import type { Dashboard } from '../../../http/generated';

const STEP_ICONS = {
  team: Users,
  products: Package,
  clients: UserPlus,
  orders: Wrench,
  goal: Target,
};

/** What a new company has not done yet. */
export function SetupSteps({
  steps,
}: {
  steps: Dashboard['setupSteps'];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runInStore = useRunInStore();
  const openUrl = useOpenUrl();
  const { apiUrl } = useAuthenticator().httpOptions;
  const actions = {
    team: () => openUrl(`${apiUrl}/company/team`),
    products: () => runInStore(() => navigation.navigate('NewProduct')),
    clients: () => runInStore(() => navigation.navigate('NewClient')),
    orders: () => runInStore(() => navigation.navigate('NewOrder')),
    goal: () => navigation.navigate('Reports'),
  };
  return (
    <Section title={t('setup.title')}>
      <RowCard>
        {steps.map(step => (
          <ListRow
            key={step}
            leading={<IconTile icon={STEP_ICONS[step]} tone="info" />}
            title={t(`setup.${step}.title`)}
            subtitle={t(`setup.${step}.detail`)}
            onPress={actions[step]}
          />
        ))}
      </RowCard>
    </Section>
  );
}
