import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'styled-components/native/core';
import { lightTheme } from '../../theme/themes';
import { SummaryCard } from './Card';

// The preview styles with the browser's CSS, so only Jest runs the native style engine.
function getSummaryCardStyle() {
  render(
    <ThemeProvider theme={lightTheme}>
      <SummaryCard testID="card" />
    </ThemeProvider>,
  );
  return StyleSheet.flatten(screen.getByTestId('card').props.style);
}

it('gives the summary card a native gradient', () => {
  expect(getSummaryCardStyle().experimental_backgroundImage).toContain(
    'linear-gradient',
  );
});

it('gives the summary card a native shadow', () => {
  expect(getSummaryCardStyle().boxShadow).toBe(lightTheme.shadows.primary);
});
