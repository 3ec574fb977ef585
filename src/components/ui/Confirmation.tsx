import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native/core';
import { useRequiredContext } from '../../state/useRequiredContext';
import { AppModal } from './AppModal';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** Resolves, after the dialog has closed, with whether the user confirmed. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<
    Confirmation & { resolve(isConfirmed: boolean): void }
  >();
  const [answer, setAnswer] = useState<boolean>();

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation =>
      new Promise(resolve => {
        setAnswer(undefined);
        setRequest({ ...confirmation, resolve });
      }),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <AppModal
          position="center"
          isOpen={answer === undefined}
          onClose={() => setAnswer(false)}
          onHidden={() => request.resolve(answer === true)}
        >
          <Dialog role="alertdialog" aria-label={request.title}>
            <ScrollView>
              <Column gap="lg">
                <IconTile
                  icon={request.icon ?? TriangleAlert}
                  tone={request.isDestructive ? 'danger' : 'info'}
                  size={44}
                />
                <Column gap="sm">
                  <Text variant="barTitle" role="heading">
                    {request.title}
                  </Text>
                  <Text color="secondaryText">{request.message}</Text>
                </Column>
                <Column gap="sm">
                  <Button
                    isCompact
                    label={request.confirmLabel}
                    variant={request.isDestructive ? 'danger' : 'primary'}
                    onPress={() => setAnswer(true)}
                  />
                  <Button
                    isCompact
                    label={request.cancelLabel ?? t('actions.cancel')}
                    variant="secondary"
                    onPress={() => setAnswer(false)}
                  />
                </Column>
              </Column>
            </ScrollView>
          </Dialog>
        </AppModal>
      )}
    </ConfirmationContext>
  );
}

const Dialog = styled.View`
  max-height: 85%;
  margin: ${({ theme }) => theme.spacing.xxl}px;
  padding: ${({ theme }) => theme.spacing.xxl}px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
