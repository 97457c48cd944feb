import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday, useVaultQuery } from '../../../hooks/index.js';
import { loadMerchants } from '../services/index.js';

const NO_MERCHANTS = { named: () => null, suggest: () => [] };

/** Suggests merchants in the editor, and fills in what was used with one before, unless the person chose otherwise. */
export function useMerchantMemory(form, { catalogue, isNew }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: merchants = NO_MERCHANTS } = useVaultQuery(['spending', 'merchants', today], (vault) =>
    loadMerchants(vault, today),
  );
  const [merchant, kind, amount] = useWatch({ control: form.control, name: ['merchant', 'kind', 'amount'] });
  const filled = useRef({ categoryId: null, accountId: isNew ? form.getValues('accountId') : null });
  const known = (name) => merchants.named(name, form.getValues('kind') === 'income');

  function fill(field, value) {
    if (form.getValues(field) !== filled.current[field]) return;
    filled.current[field] = value;
    form.setValue(field, value);
  }

  function recall(name) {
    const { categoryId, last } = known(name) ?? {};
    const { currency } = catalogue.account(form.getValues('accountId'));
    fill('categoryId', catalogue.category(categoryId)?.id ?? null);
    if (catalogue.accountsIn(currency).some(({ id }) => id === last?.accountId)) fill('accountId', last.accountId);
  }

  // After a tap on a favourite the others stay, so that a slip takes one tap to put right.
  const favourites = merchants.suggest('', kind === 'income');
  const isFavourite = favourites.some((each) => each.merchant === merchant);

  return {
    suggestions: isFavourite
      ? favourites
      : merchants.suggest(merchant, kind === 'income').filter((each) => each.merchant !== merchant),
    recall,

    pick(name) {
      form.setValue('merchant', known(name)?.merchant ?? name, { shouldDirty: true });
      recall(name);
    },

    /** Spending and income have categories of their own. */
    refit(newKind) {
      const category = catalogue.category(form.getValues('categoryId'));
      if (!category || category.isIncome === (newKind === 'income')) return;
      filled.current.categoryId = null;
      form.setValue('categoryId', null);
    },

    amountShortcuts(money) {
      const usual = amount === '' && known(merchant);
      if (!usual?.last || usual.currency !== money.currency) return [];
      const minor = Math.abs(usual.last.amountMinor);
      return [{ label: t('spending.editor.lastTime', { amount: money.exact(minor) }), minor }];
    },
  };
}
