import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native/core';
import { darkTheme } from '../../theme/themes';

/** The black page of the camera and the photo viewer, in either colour scheme. */
export function DarkScreen({ children }: PropsWithChildren): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Page style={{ paddingTop: top, paddingBottom: bottom }}>{children}</Page>
    </ThemeProvider>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.camera};
`;
