import { useMemo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import styled from 'styled-components/native/core';
import { createQrCodeShape } from '../../documents/qrCode';
import { lightTheme } from '../../theme/themes';

const SIZE = 208;

/** Dark on white in both themes, since not every scanner reads an inverted code. */
export function QrCode({
  content,
  label,
}: {
  content: string;
  label: string;
}): ReactNode {
  const { viewBox, path } = useMemo(
    () => createQrCodeShape(content),
    [content],
  );
  return (
    <Frame accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={viewBox}>
        <Path d={path} fill={lightTheme.colors.text} />
      </Svg>
    </Frame>
  );
}

const Frame = styled.View`
  align-self: center;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${({ theme }) => theme.radius.button}px;
  background-color: ${lightTheme.colors.surface};
`;
