import { findDuplicateClients } from './clients';

const HELEN = { phone: '(555) 010-0142', taxId: '12.ABC.345/01DE-35' };
const WALK_IN = { phone: null, taxId: null };

it('matches a phone whatever its punctuation', () => {
  expect(
    findDuplicateClients([HELEN, WALK_IN], 'phone', '555 0100142'),
  ).toEqual([HELEN]);
});

it('matches a tax ID whatever its case', () => {
  expect(findDuplicateClients([HELEN], 'taxId', '12abc34501de35')).toEqual([
    HELEN,
  ]);
});

it('does not match a part of a phone', () => {
  expect(findDuplicateClients([HELEN], 'phone', '010-0142')).toEqual([]);
});

it('does not match clients without a phone to a value of punctuation only', () => {
  expect(findDuplicateClients([WALK_IN], 'phone', '( )')).toEqual([]);
});
