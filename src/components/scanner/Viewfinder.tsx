import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native/core';
import { usePlatform } from '../../platform/services';
import { usePermission } from '../../platform/usePermission';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CameraDenied } from './CameraDenied';

const CORNER_BRACKETS_PATH =
  'M20 34v-8a6 6 0 0 1 6-6h8M66 20h8a6 6 0 0 1 6 6v8M80 66v8a6 6 0 0 1-6 6h-8M34 80h-8a6 6 0 0 1-6-6v-8';

interface ViewfinderProps {
  hint: string;
  isBusy: boolean;
  onScan(code: string): void;
}

/** The live camera with its brackets and torch, or the reason why it cannot be shown. */
export function Viewfinder({
  hint,
  isBusy,
  onScan,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ScannerView } = usePlatform().camera;
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (permission === 'denied') {
    return (
      <StateCard>
        <CameraDenied reason={t('scanner.deniedReason')} />
      </StateCard>
    );
  }
  if (hasFailed) {
    return (
      <StateCard>
        <EmptyState
          icon={CameraOff}
          tone="neutral"
          title={t('scanner.failedTitle')}
          guidance={t('scanner.failedGuidance')}
          action={{
            label: t('actions.retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      </StateCard>
    );
  }
  return (
    <Column gap="md">
      <Frame>
        {permission === 'granted' && (
          <ScannerView
            style={StyleSheet.absoluteFill}
            isActive={isFocused}
            isTorchOn={isTorchOn}
            onScan={onScan}
            onError={() => setHasFailed(true)}
          />
        )}
        <Overlay aria-hidden pointerEvents="none">
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNER_BRACKETS_PATH}
              fill="none"
              stroke={colors.onSummary}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          </Svg>
        </Overlay>
        {isBusy && <ActivityIndicator size="large" color={colors.onSummary} />}
        <TorchCorner>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            variant={isTorchOn ? 'warning' : 'neutral'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </TorchCorner>
      </Frame>
      <Text variant="secondary" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const StateCard = styled(Card)`
  padding: 0;
`;

const Frame = styled.View`
  width: 100%;
  aspect-ratio: 1;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.camera};
`;

const Overlay = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
`;

const TorchCorner = styled.View`
  position: absolute;
  top: ${({ theme }) => theme.spacing.md}px;
  right: ${({ theme }) => theme.spacing.md}px;
`;
