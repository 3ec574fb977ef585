import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useStoreSelection } from '../../auth/session';
import { AppScreen } from '../../components/AppScreen';
import { StoreSwitchSheet } from '../../components/stores/StoreOptions';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, RowCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSignOut } from '../../components/useSignOut';
import { usePlatform } from '../../platform/services';
import { useToggle } from '../../state/useToggle';
import type { ScreenProps } from '../../types/routes';
import { BiometricLockRow } from './components/BiometricLockRow';
import { ChangePasswordSheet } from './components/ChangePasswordSheet';
import { LanguageRow } from './components/LanguageRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { store } = useStoreSelection();
  const { deviceInfo } = usePlatform();
  const signOut = useSignOut();
  const storeSheet = useToggle();
  const passwordSheet = useToggle();
  return (
    <AppScreen title={t('modules.Settings')}>
      <ScrollContent>
        <Card>
          <Row gap="md">
            <Avatar name={account.name} size={52} />
            <Column isFlexible>
              <Text variant="section">{account.name}</Text>
              <Text variant="secondary">{account.email}</Text>
              <Text variant="secondary">{`${t(`roles.${account.role}`)} · ${
                account.company.name
              }`}</Text>
            </Column>
          </Row>
        </Card>
        <RowCard>
          <ListRow
            leading={<IconTile icon={Store} tone="info" />}
            title={t('stores.switch')}
            subtitle={store?.name ?? t('stores.consolidated')}
            onPress={storeSheet.open}
          />
          <LanguageRow />
        </RowCard>
        <Section title={t('settings.security')}>
          <RowCard>
            <ListRow
              leading={<IconTile icon={ShieldCheck} tone="success" />}
              title={t('settings.twoFactor')}
              subtitle={t('settings.twoFactorDetail')}
              trailing={
                account.mfaEnabled && (
                  <Badge tone="success" label={t('settings.alwaysOn')} />
                )
              }
            />
            <BiometricLockRow />
            <ListRow
              leading={<IconTile icon={Smartphone} />}
              title={t('devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
            <ListRow
              leading={<IconTile icon={KeyRound} />}
              title={t('settings.changePassword')}
              onPress={passwordSheet.open}
            />
          </RowCard>
        </Section>
        <Button
          variant="danger"
          isCompact
          label={t('auth.signOut')}
          onPress={signOut}
        />
        <Text variant="label" align="center">
          Fixlane {deviceInfo.getAppVersion()}
        </Text>
      </ScrollContent>
      <StoreSwitchSheet isOpen={storeSheet.isOpen} onClose={storeSheet.close} />
      <ChangePasswordSheet
        isOpen={passwordSheet.isOpen}
        onClose={passwordSheet.close}
      />
    </AppScreen>
  );
}
