import styled from 'styled-components/native/core';

/** The base of every control: a button role and a pressed state. */
export const Touchable = styled.Pressable.attrs(({ role }) => ({
  role: role ?? 'button',
}))`
  &:active {
    opacity: 0.6;
  }
`;
