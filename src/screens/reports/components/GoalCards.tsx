import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import {
  AmountTile,
  AmountTileRow,
} from '../../../components/finance/AmountTile';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card, SummaryCard, TouchableCard } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import {
  getGoalPace,
  type GoalFigures,
  type GoalPace,
} from '../../../domain/goals';
import type { Tone } from '../../../theme/themes';
import { SummaryFigure } from './SummaryFigure';

const PACE_TONES: Record<GoalPace, Tone> = {
  upcoming: 'neutral',
  onPace: 'info',
  behind: 'warning',
  reached: 'success',
  missed: 'danger',
};

interface GoalCardProps {
  goal: GoalFigures;
  title: string;
  onEdit?(): void;
}

function isInProgress(goal: GoalFigures): boolean {
  return ['onPace', 'behind'].includes(getGoalPace(goal));
}

/** The screen's main goal, with its projection and daily requirement. */
export function GoalSummary({ goal, title, onEdit }: GoalCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const leadCents = goal.achievedCents - goal.expectedCents;
  return (
    <>
      <SummaryCard>
        <Row justify="space-between" isWrapping>
          <Text variant="secondary" color="onSummary">
            {title}
          </Text>
          <PaceBadge goal={goal} />
        </Row>
        <SummaryFigure cents={goal.achievedCents} />
        <GoalBar goal={goal} title={title} isOnSummary />
        <Row>
          <Column isFlexible>
            <Text color="onSummary">
              {t('reports.progress', {
                percent: goal.progressPct,
                target: formatMoney(goal.targetCents),
              })}
            </Text>
            {isInProgress(goal) && (
              <Text variant="secondary" color="onSummary">
                {t(leadCents < 0 ? 'reports.behindBy' : 'reports.aheadBy', {
                  amount: formatMoney(Math.abs(leadCents)),
                })}
              </Text>
            )}
          </Column>
          {onEdit && (
            <Button
              isCompact
              variant="onSummary"
              label={t('actions.edit')}
              accessibilityLabel={t('reports.editGoal')}
              onPress={onEdit}
            />
          )}
        </Row>
      </SummaryCard>
      {isInProgress(goal) && (
        <AmountTileRow>
          <AmountTile
            label={t('reports.projected')}
            cents={goal.projectedCents}
          />
          <AmountTile
            label={t('reports.requiredDaily')}
            cents={goal.requiredDailyCents}
          />
        </AmountTileRow>
      )}
    </>
  );
}

export function GoalListItem({
  goal,
  title,
  leading,
  subtitle,
  onEdit,
}: GoalCardProps & { leading: ReactNode; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const content = (
    <>
      <Row gap="md">
        {leading}
        <Column isFlexible>
          <Text variant="value" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </Column>
        <PaceBadge goal={goal} />
      </Row>
      <GoalBar goal={goal} title={title} />
      <Row justify="space-between" isWrapping>
        <Text variant="value">{formatMoney(goal.achievedCents)}</Text>
        <Text variant="secondary">
          {t('reports.progress', {
            percent: goal.progressPct,
            target: formatMoney(goal.targetCents),
          })}
        </Text>
      </Row>
    </>
  );
  return onEdit ? (
    <TouchableCard onPress={onEdit}>{content}</TouchableCard>
  ) : (
    <Card>{content}</Card>
  );
}

function PaceBadge({ goal }: { goal: GoalFigures }): ReactNode {
  const { t } = useTranslation();
  const pace = getGoalPace(goal);
  return <Badge tone={PACE_TONES[pace]} label={t(`reports.pace.${pace}`)} />;
}

/** A progress bar with a marker at the amount expected by today. */
function GoalBar({
  goal,
  title,
  isOnSummary,
}: GoalCardProps & { isOnSummary?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <ProgressBar
        label={title}
        progress={goal.progressPct / 100}
        color={isOnSummary ? 'onSummary' : 'primary'}
      />
      {isInProgress(goal) && (
        <PaceMarker
          style={{
            left: `${(goal.expectedCents / goal.targetCents) * 100}%`,
            backgroundColor: isOnSummary ? colors.onSummary : colors.text,
          }}
        />
      )}
    </View>
  );
}

const PaceMarker = styled.View`
  position: absolute;
  top: -4px;
  bottom: -4px;
  width: 2px;
  margin-left: -2px;
  border-radius: 1px;
`;
