import styled from 'styled-components/native/core';
import { DAYS_PER_WEEK } from '../../domain/agenda';
import { Card } from './Card';

const CARD_BORDERS_WIDTH = 2;

/** On a narrow phone it extends into the gutter, so that each day keeps a full-size target. */
export const WeekCard = styled(Card)`
  align-self: center;
  width: 100%;
  min-width: ${({ theme }) =>
    DAYS_PER_WEEK * theme.size.target + CARD_BORDERS_WIDTH}px;
  gap: 0;
  padding: 0 0 ${({ theme }) => theme.spacing.sm}px;
`;

/** Seven day cells inside a `WeekCard`. */
export const WeekRow = styled.View`
  flex-direction: row;
  align-self: center;
  width: 96%;
  min-width: ${({ theme }) => DAYS_PER_WEEK * theme.size.target}px;
`;
