import { render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

it('dims while it is pressed', () => {
  render(<Touchable testOnly_pressed />);

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.6 });
});
