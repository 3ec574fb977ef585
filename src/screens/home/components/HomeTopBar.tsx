import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useAccount, useStoreSelection } from '../../../auth/session';
import { useFormatter } from '../../../auth/useFormatter';
import { StoreSwitchSheet } from '../../../components/stores/StoreOptions';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import {
  TOP_BAR_MAX_FONT_SCALE,
  TopBarFrame,
} from '../../../components/ui/TopBar';
import { Touchable } from '../../../components/ui/Touchable';
import { useSignOut } from '../../../components/useSignOut';
import { capitalizeText } from '../../../domain/texts';
import { useToggle } from '../../../state/useToggle';
import { InboxButton } from './InboxButton';

export function HomeTopBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { formatDay, getToday } = useFormatter();
  const storeName = useStoreSelection().store?.name ?? t('stores.consolidated');
  const storeSheet = useToggle();
  const accountSheet = useToggle();
  const signOut = useSignOut();
  return (
    <TopBarFrame>
      <StoreButton
        aria-label={`${t('stores.switch')}: ${storeName}`}
        onPress={storeSheet.open}
      >
        <Row gap="xs">
          <Text
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
          >
            {storeName}
          </Text>
          <Icon icon={ChevronDown} color="text" size={18} />
        </Row>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
        >
          {capitalizeText(
            formatDay(getToday(), {
              weekday: 'long',
              month: 'long',
              day: 'numeric',
            }),
          )}
        </Text>
      </StoreButton>
      <InboxButton />
      <Touchable aria-label={t('home.account')} onPress={accountSheet.open}>
        <Avatar name={account.name} size={44} />
      </Touchable>
      <StoreSwitchSheet isOpen={storeSheet.isOpen} onClose={storeSheet.close} />
      <ActionSheet
        isOpen={accountSheet.isOpen}
        onClose={accountSheet.close}
        title={account.name}
        subtitle={`${t(`roles.${account.role}`)} · ${account.company.name}`}
        actions={[
          { label: t('stores.switch'), icon: Store, onPress: storeSheet.open },
          {
            label: t('modules.Settings'),
            icon: Settings,
            tone: 'neutral',
            onPress: () => navigation.navigate('Settings'),
          },
          {
            label: t('auth.signOut'),
            icon: LogOut,
            tone: 'neutral',
            onPress: signOut,
          },
        ]}
      />
    </TopBarFrame>
  );
}

const StoreButton = styled(Touchable)`
  flex: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
`;
