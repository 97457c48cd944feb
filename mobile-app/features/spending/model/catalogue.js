import { sortBy, sortByName } from '../../../utils/collections.js';
import { ACCOUNT_KINDS } from './records.js';

/** The categories that come with the first account. Their names are translated then. */
export const STARTER_CATEGORIES = [
  { key: 'groceries', icon: 'basket', hue: 'green' },
  { key: 'eatingOut', icon: 'cutlery', hue: 'orange' },
  { key: 'coffee', icon: 'cup', hue: 'amber' },
  { key: 'transport', icon: 'bus', hue: 'blue' },
  { key: 'home', icon: 'house', hue: 'violet' },
  { key: 'utilities', icon: 'bolt', hue: 'teal' },
  { key: 'shopping', icon: 'bag', hue: 'rose' },
  { key: 'health', icon: 'heart', hue: 'rose' },
  { key: 'fun', icon: 'ticket', hue: 'violet' },
  { key: 'travel', icon: 'plane', hue: 'blue' },
  { key: 'subscriptions', icon: 'screen', hue: 'slate' },
  { key: 'pay', icon: 'briefcase', hue: 'teal', isIncome: true },
  { key: 'otherIncome', icon: 'coins', hue: 'green', isIncome: true },
];

function lookUpIn(records) {
  const byId = new Map(records.map((record) => [record.id, record]));
  return (id) => byId.get(id) ?? null;
}

/** The small tables that transactions refer to. A look-up gives null for what has been deleted. */
export function createCatalogue({ accounts, categories, goals, homeCurrency }) {
  const currency = homeCurrency ?? sortBy(accounts, ({ openedOn }) => openedOn)[0]?.currency ?? null;
  const ordered = sortBy(
    sortByName(accounts),
    (each) => Number(each.closed),
    (each) => Number(each.currency !== currency),
    (each) => Number(Boolean(each.isSetAside)),
    (each) => ACCOUNT_KINDS.indexOf(each.kind),
  );
  const open = ordered.filter(({ closed }) => !closed);
  const account = lookUpIn(accounts);

  return {
    currency,
    /** Open accounts in the home currency come first, so the first is the one to offer. */
    accounts: ordered,
    accountsIn: (wanted) => open.filter((each) => each.currency === wanted),
    categories: sortByName(categories),
    account,
    /** Whether an account, or one of its bills or transactions, counts in safe-to-spend. */
    isSpendable: (record) => record.currency === currency && !account(record.accountId ?? record.id)?.isSetAside,
    category: lookUpIn(categories),
    goal: lookUpIn(goals),
  };
}

/** The `latest` catalogue, still with any account that an `earlier` one had. */
export function keepingAccountsOf(earlier, latest) {
  if (!earlier || !latest) return latest ?? earlier;
  const accounts = [...latest.accounts, ...earlier.accounts.filter(({ id }) => !latest.account(id))];
  return { ...latest, accounts, account: lookUpIn(accounts) };
}
