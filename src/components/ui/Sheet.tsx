import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native/core';
import { AppModal } from './AppModal';
import { ConfirmationProvider } from './Confirmation';
import { IconButton } from './IconButton';
import { Column, Gutter, Row } from './Stack';
import { Text } from './Text';

const CLOSE_DRAG_DISTANCE = 80;

type CloseGuard = () => Promise<boolean>;

const CloseGuardContext = createContext<RefObject<CloseGuard | null> | null>(
  null,
);

/** Lets the content of a sheet veto a dismissal by resolving `guard` with false. */
export function useSheetCloseGuard(guard: CloseGuard): void {
  const guardRef = useContext(CloseGuardContext);
  useEffect(() => {
    if (!guardRef) {
      return undefined;
    }
    guardRef.current = guard;
    return () => {
      guardRef.current = null;
    };
  }, [guardRef, guard]);
}

export interface SheetControl {
  isOpen: boolean;
  onClose(): void;
}

interface SheetProps extends SheetControl, PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Fills the screen's height and leaves scrolling to its children. */
  isTall?: boolean;
  onHidden?(): void;
}

/** Its children are mounted only while it is shown, so their state starts anew each time. */
export function Sheet({
  isOpen,
  onClose,
  onHidden,
  title,
  subtitle,
  isTall,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const guardRef = useRef<CloseGuard>(null);
  const [translateY] = useState(() => new Animated.Value(0));

  async function requestClose(): Promise<void> {
    if (!guardRef.current || (await guardRef.current())) {
      onClose();
    }
  }
  const requestCloseRef = useRef(requestClose);
  requestCloseRef.current = requestClose;

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) =>
          translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          Animated.timing(translateY, {
            toValue: 0,
            duration: 220,
            useNativeDriver: false,
          }).start();
          if (dy > CLOSE_DRAG_DISTANCE) {
            requestCloseRef.current();
          }
        },
      }),
    [translateY],
  );

  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const frameStyle = {
    marginTop: insets.top + spacing.md,
    flexGrow: Number(Boolean(isTall)),
    flexShrink: 1,
    transform: [{ translateY }],
  };
  return (
    <AppModal
      position="bottom"
      isOpen={isOpen}
      onClose={requestClose}
      onHidden={onHidden}
    >
      <Animated.View style={frameStyle}>
        <Panel role="dialog" aria-label={title}>
          <Header {...dragResponder.panHandlers}>
            <Handle />
            <Row gap="md">
              <Column isFlexible>
                <Text variant="barTitle" role="heading" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
              </Column>
              <IconButton
                icon={X}
                variant="neutral"
                label={t('actions.close')}
                onPress={requestClose}
              />
            </Row>
          </Header>
          <CloseGuardContext value={guardRef}>
            <ConfirmationProvider>
              {isTall ? (
                <Column isFlexible gap="md">
                  {children}
                </Column>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled">
                  <Gutter style={{ paddingBottom }}>{children}</Gutter>
                </ScrollView>
              )}
            </ConfirmationProvider>
          </CloseGuardContext>
        </Panel>
      </Animated.View>
    </AppModal>
  );
}

const Panel = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Header = styled.View`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: ${({ theme }) => theme.spacing.sm}px
    ${({ theme }) => theme.spacing.lg}px ${({ theme }) => theme.spacing.md}px;
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;
