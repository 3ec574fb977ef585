import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAuthenticator } from '../../auth/session';
import { useRunAction } from '../../components/errors';
import { useStoreOptions } from '../../components/stores/StoreOptions';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { useSignOut } from '../../components/useSignOut';
import { AuthHeading } from './components/AuthHeading';

export function StorePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const authenticator = useAuthenticator();
  const { name, company } = useAccount();
  const options = useStoreOptions();
  const runAction = useRunAction();
  const signOut = useSignOut();
  return (
    <Screen>
      <ScrollContent>
        <AuthHeading
          title={t('stores.choose')}
          subtitle={`${name} · ${company.name}`}
        />
        {options.length > 0 ? (
          <RowCard>
            {options.map(({ value, label, description, leading }) => (
              <ListRow
                key={value}
                title={label}
                subtitle={description}
                leading={leading}
                onPress={() => authenticator.selectStore(value)}
              />
            ))}
          </RowCard>
        ) : (
          <EmptyState
            icon={Store}
            title={t('stores.none')}
            guidance={t('stores.noneGuidance')}
            action={{
              label: t('actions.retry'),
              onPress: () => runAction(() => authenticator.refreshAccount()),
            }}
          />
        )}
        <Button variant="link" label={t('auth.signOut')} onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
