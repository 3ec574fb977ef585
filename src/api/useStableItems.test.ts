import { renderHook } from '@testing-library/react-native';
import { useStableItems } from './useStableItems';

const ORDER = { id: 'order-1', status: 'open' };

it('reuses an equal item whose index changed', () => {
  const { result, rerender } = renderHook(useStableItems<typeof ORDER>, {
    initialProps: [{ id: 'order-2', status: 'open' }, ORDER],
  });

  rerender([{ ...ORDER }]);

  expect(result.current[0]).toBe(ORDER);
});

it('returns the new values of a changed item', () => {
  const { result, rerender } = renderHook(useStableItems<typeof ORDER>, {
    initialProps: [ORDER],
  });

  rerender([{ ...ORDER, status: 'ready' }]);

  expect(result.current[0].status).toBe('ready');
});
