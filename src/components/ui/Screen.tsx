import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native/core';
import { Row } from './Stack';

/** The page background. It keeps its children clear of the status bar and the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Page>
      <Glow />
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both systems pad. */}
      <Content behavior="padding" style={{ paddingTop: top }}>
        {children}
      </Content>
    </Page>
  );
}

/** The padding of scrolling content. Its end clears the footer, tab bar and floating button. */
export function useContentPadding(): ViewStyle {
  const { spacing, radius, size } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom:
      Math.max(bottom, radius.bar) + size.floatingButton + spacing.xxl,
  };
}

export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?(): Promise<unknown>;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  children,
  onRefresh,
  ref,
}: ScrollContentProps): ReactNode {
  const { spacing } = useTheme();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[useContentPadding(), { gap: spacing.md }]}
    >
      {children}
    </ScrollView>
  );
}

/** The sticky bar at the bottom. Its rounded top overlaps the content. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <FooterBar gap="md" style={{ paddingBottom: Math.max(bottom, spacing.md) }}>
      {children}
    </FooterBar>
  );
}

const Page = styled.View`
  flex: 1;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.page};
  background-image: ${({ theme }) => theme.gradients.page};
`;

const Glow = styled.View`
  position: absolute;
  top: 12%;
  right: -220px;
  width: 440px;
  height: 520px;
  background-image: ${({ theme }) => theme.gradients.glow};
`;

const Content = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const FooterBar = styled(Row)`
  margin-top: -${({ theme }) => theme.radius.bar}px;
  padding: ${({ theme }) => theme.spacing.md}px
    ${({ theme }) => theme.spacing.lg}px 0;
  border-top-left-radius: ${({ theme }) => theme.radius.bar}px;
  border-top-right-radius: ${({ theme }) => theme.radius.bar}px;
  background-color: ${({ theme }) => theme.colors.surface};
  box-shadow: ${({ theme }) => theme.shadows.bar};
`;
