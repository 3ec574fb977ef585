import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native/core';
import { useUnreadCount } from '../../../api/notifications/hooks';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';

const MAX_SHOWN_COUNT = 99;

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('inbox.withUnread', { count }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <Counter aria-hidden pointerEvents="none">
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </Counter>
      )}
    </View>
  );
}

const Counter = styled.View`
  position: absolute;
  top: -5px;
  right: -4px;
  min-width: 19px;
  height: 19px;
  align-items: center;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.xs}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.error};
`;
