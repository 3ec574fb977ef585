import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import styled from 'styled-components/native/core';
import {
  clampPoint,
  extendStroke,
  startStroke,
  type Point,
  type Stroke,
} from '../../domain/strokes';
import { Divider } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StrokesImage } from './StrokesImage';

/** Strokes are stored in these units, whatever the size of the screen. */
export const PAD_SIZE = { width: 720, height: 420 };

interface SignaturePadProps {
  strokes: Stroke[];
  hasError: boolean;
  /** Called when the finger lifts. */
  onChange(strokes: Stroke[]): void;
}

export function SignaturePad({
  strokes,
  hasError,
  onChange,
}: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  // The draft includes the stroke in progress, which renders the pad but not its form.
  const [draft, setDraft] = useState<Stroke[] | null>(null);
  // Touch events can arrive faster than renders.
  const draftRef = useRef(draft);
  const layoutWidth = useRef(PAD_SIZE.width);

  function updateDraft(newDraft: Stroke[] | null): void {
    draftRef.current = newDraft;
    setDraft(newDraft);
  }

  function toPadPoint({ x, y }: { x: number; y: number }): Point {
    const scale = PAD_SIZE.width / layoutWidth.current;
    return clampPoint([x * scale, y * scale], PAD_SIZE.width, PAD_SIZE.height);
  }

  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin(event) {
      const started = startStroke(strokes, toPadPoint(event));
      updateDraft(started === strokes ? null : started);
    },
    onUpdate(event) {
      updateDraft(
        draftRef.current && extendStroke(draftRef.current, toPadPoint(event)),
      );
    },
    onFinalize() {
      if (draftRef.current) {
        onChange(draftRef.current);
      }
      updateDraft(null);
    },
  });

  return (
    <Frame $hasError={hasError}>
      <Baseline aria-hidden>
        <Divider />
        <Text variant="label" align="center">
          {t('fieldWork.signatures.padHint')}
        </Text>
      </Baseline>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={pan}>
          <View
            accessible
            role="img"
            aria-label={t('fieldWork.signatures.pad')}
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={event => {
              layoutWidth.current = event.nativeEvent.layout.width;
            }}
          >
            <StrokesImage {...PAD_SIZE} strokes={draft ?? strokes} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Frame>
  );
}

const Frame = styled.View<{ $hasError: boolean }>`
  width: 100%;
  aspect-ratio: ${PAD_SIZE.width / PAD_SIZE.height};
  justify-content: flex-end;
  overflow: hidden;
  border-width: 1px;
  border-color: ${({ theme: { colors }, $hasError }) =>
    $hasError ? colors.error : colors.outline};
  border-radius: ${({ theme }) => theme.radius.field}px;
`;

const Baseline = styled.View`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => theme.spacing.lg}px
    ${({ theme }) => theme.spacing.xxl}px;
`;
