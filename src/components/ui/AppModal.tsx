import {
  createContext,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native/core';
import { Observable, useObservable } from '../../state/Observable';
import { useRequiredContext } from '../../state/useRequiredContext';
import { Coverable, CoverContext } from './Cover';

// Holds the id of the layer's presented modal. iOS drops a second modal of the same parent.
const PresentedModalContext = createContext<Observable<string | null> | null>(
  null,
);

/** The modals below one layer are presented one at a time. */
export function ModalLayer({ children }: PropsWithChildren): ReactNode {
  const [presentedId] = useState(() => new Observable<string | null>(null));
  return (
    <PresentedModalContext value={presentedId}>
      {children}
    </PresentedModalContext>
  );
}

export interface AppModalProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  position: 'bottom' | 'center';
  /** Called once the closing animation has ended. */
  onHidden?(): void;
}

const NO_MARGIN = { margin: 0 };

/** Opens only after the other modal of its layer has closed. */
export function AppModal({
  isOpen,
  onClose,
  onHidden,
  position,
  children,
}: AppModalProps): ReactNode {
  const { colors } = useTheme();
  const isCovered = useContext(CoverContext) !== null;
  const id = useId();
  const layer = useRequiredContext(PresentedModalContext, 'ModalLayer');
  const presentedId = useObservable(layer);
  const wasShown = useRef(false);
  const durationMs = useReducedMotion() ? 1 : 220;
  const isVisible = isOpen && presentedId === id;

  useEffect(() => {
    wasShown.current ||= isVisible;
    if (isOpen && layer.getValue() === null) {
      layer.setValue(id);
    } else if (!isOpen && presentedId === id && !wasShown.current) {
      layer.setValue(null);
    }
  }, [isOpen, isVisible, presentedId, layer, id]);

  useEffect(
    () => () => {
      if (layer.getValue() === id) {
        layer.setValue(null);
      }
    },
    [layer, id],
  );

  function handleHide(): void {
    wasShown.current = false;
    layer.setValue(null);
    onHidden?.();
  }

  if (presentedId !== id) {
    return null;
  }
  const isSheet = position === 'bottom';
  return (
    <Modal
      isVisible={isVisible}
      style={NO_MARGIN}
      statusBarTranslucent
      backdropColor={colors.backdrop}
      backdropOpacity={0.45}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      onBackdropPress={onClose}
      onBackButtonPress={isCovered ? undefined : onClose}
      onModalHide={handleHide}
    >
      <Coverable>
        <Positioner
          behavior="padding"
          pointerEvents="box-none"
          $isSheet={isSheet}
        >
          <ModalLayer>{children}</ModalLayer>
        </Positioner>
      </Coverable>
    </Modal>
  );
}

const Positioner = styled(KeyboardAvoidingView)<{ $isSheet: boolean }>`
  flex: 1;
  justify-content: ${({ $isSheet }) => ($isSheet ? 'flex-end' : 'center')};
`;
