import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import type { Signature } from '../../api/signatures/queries';
import { useFormatter } from '../../auth/useFormatter';
import { useToggle } from '../../state/useToggle';
import { PendingBadge } from '../StatusBadge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Column, Divider, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SignatureForm, type SignatureTarget } from './SignatureForm';
import { StrokesImage } from './StrokesImage';

interface SignatureCardProps {
  target: SignatureTarget;
  /** The latest one that was given for `target`. */
  signature: Signature | undefined;
  canSign: boolean;
}

export function SignatureCard({
  target,
  signature,
  canSign,
}: SignatureCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter(target.storeId);
  const sheet = useToggle();
  if (!signature && !canSign) {
    return null;
  }
  const title = t(`fieldWork.signatures.kind.${target.kind}`);
  const actionLabel = t(
    signature ? 'fieldWork.signatures.signAgain' : 'fieldWork.signatures.sign',
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={SignatureIcon}
          tone={signature ? 'success' : 'neutral'}
        />
        <Column isFlexible>
          <Text variant="value">{title}</Text>
          <Text variant="secondary">
            {signature
              ? formatDateTime(signature.signedAt)
              : t('fieldWork.signatures.optional')}
          </Text>
        </Column>
        {canSign && (
          <Button
            variant="link"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            onPress={sheet.open}
          />
        )}
      </Row>
      {signature && (
        <SignatureDetails
          signature={signature}
          currentTotalCents={target.order?.totalCents}
        />
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        subtitle={t(`fieldWork.signatures.statement.${target.kind}`)}
      >
        <SignatureForm target={target} onSaved={sheet.close} />
      </Sheet>
    </Card>
  );
}

function SignatureDetails({
  signature,
  currentTotalCents,
}: {
  signature: Signature;
  currentTotalCents: number | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { signerName, totalCents, strokes, width, height } = signature;
  return (
    <>
      <ImageFrame
        accessible
        role="img"
        aria-label={t('fieldWork.sync.signature', { name: signerName })}
      >
        <StrokesImage strokes={strokes} width={width} height={height} />
      </ImageFrame>
      <Divider />
      <Row>
        <Text isFlexible>{signerName}</Text>
        {signature.isPending && <PendingBadge />}
        {totalCents !== null && (
          <Text variant="value">{formatMoney(totalCents)}</Text>
        )}
      </Row>
      {totalCents !== null &&
        currentTotalCents !== undefined &&
        totalCents !== currentTotalCents && (
          <Notice
            text={t('fieldWork.signatures.totalChanged', {
              signedTotal: formatMoney(totalCents),
              currentTotal: formatMoney(currentTotalCents),
            })}
          />
        )}
    </>
  );
}

const ImageFrame = styled.View`
  height: 96px;
`;
