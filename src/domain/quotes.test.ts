import type { LineItem } from '../http/generated';
import { convertOrderItems } from './quotes';

const LABOR: LineItem = {
  id: 'labor',
  kind: 'service',
  description: 'Labor',
  qty: 1,
  unitPriceCents: 30000,
};

it('turns an order’s discount line into the quote’s discount', () => {
  const discount = { ...LABOR, id: 'discount', unitPriceCents: -3000 };

  expect(convertOrderItems([LABOR, discount])).toEqual({
    items: [LABOR],
    discountCents: 3000,
  });
});

it('drops the fields that only an order’s item has', () => {
  const orderItem = { ...LABOR, hasShortage: true };

  expect(convertOrderItems([orderItem]).items).toEqual([LABOR]);
});
