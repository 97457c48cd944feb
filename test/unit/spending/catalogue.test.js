import { createCatalogue, keepingAccountsOf } from '../../../mobile-app/features/spending/model/index.js';

const account = (id) => ({ id, name: id, currency: 'USD', kind: 'cash', closed: false, openedOn: '2027-01-01' });
const catalogueOf = (...ids) => createCatalogue({ accounts: ids.map(account), categories: [], goals: [] });

it('gives an open editor new accounts, without taking away one that was deleted elsewhere', () => {
  const catalogue = keepingAccountsOf(catalogueOf('bank', 'wallet'), catalogueOf('bank', 'card'));
  expect(catalogue.accounts.map(({ id }) => id)).toEqual(['bank', 'card', 'wallet']);
  expect(catalogue.account('wallet').currency).toBe('USD');
});
