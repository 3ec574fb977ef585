import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native/core';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange(value: Value): void;
}

const FILL_WIDTH = { flexGrow: 1 };

/** Its segments share the width, and scroll when large text makes them wider than it. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  const { size } = useTheme();

  // A swipe can select a segment that is out of view.
  useEffect(() => {
    const offset = offsets.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(offset - size.target, 0),
      animated: false,
    });
  }, [value, size.target]);

  return (
    <Track role="tablist">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={FILL_WIDTH}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Segment
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              $isSelected={isSelected}
              onLayout={({ nativeEvent }) =>
                offsets.current.set(option.value, nativeEvent.layout.x)
              }
              onPress={() => onChange(option.value)}
            >
              <Text
                variant={isSelected ? 'action' : 'secondary'}
                color={isSelected ? 'primary' : 'secondaryText'}
              >
                {option.label}
              </Text>
            </Segment>
          );
        })}
      </ScrollView>
    </Track>
  );
}

const Track = styled.View`
  padding: 2px;
  border-radius: ${({ theme }) => theme.radius.button}px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const selectedStyle = css`
  background-color: ${({ theme }) => theme.colors.surface};
  box-shadow: ${({ theme }) => theme.shadows.card};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
  border-radius: 14px;
  ${({ $isSelected }) => $isSelected && selectedStyle}
`;
