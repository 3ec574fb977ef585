import type { ReactNode } from 'react';
import styled from 'styled-components/native/core';
import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => [...(word ?? '')][0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = 40,
}: {
  name: string;
  size?: number;
}): ReactNode {
  return (
    <Circle aria-hidden style={{ width: size, height: size }}>
      <Text
        variant={size < 36 ? 'label' : 'value'}
        color="onPrimary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
