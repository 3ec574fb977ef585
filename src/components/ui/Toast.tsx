import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native/core';
import { useRequiredContext } from '../../state/useRequiredContext';
import { Button } from './Button';
import { IconTile } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_ICONS = {
  success: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: TriangleAlert,
};
const MAX_TOAST_COUNT = 2;

export interface Toast {
  text: string;
  tone?: keyof typeof TOAST_ICONS;
  action?: Action;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  const { size } = useTheme();
  const [toasts, setToasts] = useState<Array<Toast & { id: number }>>([]);
  const lastId = useRef(0);

  const showToast = useCallback((toast: Toast) => {
    const id = ++lastId.current;
    // A success message is outdated by whatever follows it.
    setToasts(shown =>
      [
        ...shown.filter(({ tone }) => tone && tone !== 'success'),
        { ...toast, id },
      ].slice(-MAX_TOAST_COUNT),
    );
  }, []);
  const dismissToast = useCallback(
    (id: number) => setToasts(shown => shown.filter(toast => toast.id !== id)),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <ToastStack pointerEvents="box-none" style={{ top: top + size.topBar }}>
        {toasts.map(toast => (
          <ToastCard key={toast.id} {...toast} onDismiss={dismissToast} />
        ))}
      </ToastStack>
    </ToastContext>
  );
}

function ToastCard({
  id,
  text,
  tone = 'success',
  action,
  onDismiss,
}: Toast & { id: number; onDismiss(id: number): void }): ReactNode {
  useAnnouncement(text);
  const durationMs = tone === 'success' && !action ? 2500 : 6000;
  useEffect(() => {
    const timer = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs, onDismiss]);

  // Without an action it lets touches through to the content below it.
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      pointerEvents={action ? 'auto' : 'none'}
    >
      <ToastFrame>
        <IconTile icon={TOAST_ICONS[tone]} tone={tone} size={32} />
        <Text isFlexible role="alert">
          {text}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              onDismiss(id);
              action.onPress();
            }}
          />
        )}
      </ToastFrame>
    </Animated.View>
  );
}

const ToastStack = styled.View`
  position: absolute;
  left: ${({ theme }) => theme.spacing.md}px;
  right: ${({ theme }) => theme.spacing.md}px;
  gap: ${({ theme }) => theme.spacing.sm}px;
`;

const ToastFrame = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: 56px;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 6px 14px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${({ theme }) => theme.radius.button}px;
  background-color: ${({ theme }) => theme.colors.surface};
  box-shadow: ${({ theme }) => theme.shadows.bar};
`;
