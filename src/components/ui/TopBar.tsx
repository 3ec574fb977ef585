import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

// The bar does not scroll, so larger text would take the content's space.
export const TOP_BAR_MAX_FONT_SCALE = 1.3;

interface TopBarProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and no back button; `form` has a close button. */
  kind?: 'tab' | 'detail' | 'form';
  trailing?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  kind = 'detail',
  trailing,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TopBarFrame gap="md">
      {kind === 'detail' && (
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {kind === 'form' && (
        <IconButton
          icon={X}
          label={t('actions.close')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Column isFlexible>
        <Text
          variant={kind === 'tab' ? 'screenTitle' : 'barTitle'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={TOP_BAR_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </TopBarFrame>
  );
}

export const TopBarFrame = styled(Row)`
  min-height: ${({ theme }) => theme.size.topBar}px;
  padding: ${({ theme }) => theme.spacing.sm}px
    ${({ theme }) => theme.spacing.lg}px;
`;
