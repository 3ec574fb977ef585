import { createPaymentSchema } from '../../components/finance/paymentSchema';
import { installmentPlanSchema } from './entryForm';

it.each([
  [10_000, 0, 'installmentCount'],
  [10_000, 61, 'installmentCount'],
  [10_000, 1.5, 'installmentCount'],
  [10_000, null, 'installmentCount'],
  [2, 3, 'too_many_installments'],
])(
  'refuses %s cents in %s installments with %s',
  (amountCents, installmentCount, message) => {
    const { error } = installmentPlanSchema.safeParse({
      amountCents,
      installmentCount,
    });

    expect(error?.issues[0]).toMatchObject({
      path: ['installmentCount'],
      message,
    });
  },
);

it.each([
  [{ amountCents: 0 }, 'positive'],
  [{ amountCents: 12_001 }, 'amount_exceeds_remaining'],
  [{ at: '2027-01-13' }, 'date_in_future'],
])('refuses a payment with %j as %s', (fields, message) => {
  const payment = {
    amountCents: 12_000,
    method: 'cash',
    at: '2027-01-12',
    ...fields,
  };

  const { error } = createPaymentSchema(12_000, '2027-01-12').safeParse(
    payment,
  );

  expect(error?.issues).toMatchObject([{ message }]);
});
