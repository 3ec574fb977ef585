import styled from 'styled-components/native';

/** In a wrapping row, shares the width with its siblings, or takes its own line if they do not fit. */
export const ButtonCell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
