import Calendar from 'lucide-react-native/icons/calendar';
import Store from 'lucide-react-native/icons/store';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../../components/index.js';
import { useDialogs, useToday } from '../../../../hooks/index.js';
import { range, sortBy } from '../../../../utils/collections.js';
import { addMonths, monthOf } from '../../../../utils/dates/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { usePeriodName } from '../../hooks/usePeriodName.js';
import { periodAround, TRANSACTION_KINDS, UNCATEGORISED } from '../../model/index.js';
import { accountOption } from '../icons.js';

/** One chip for each part of a `TransactionFilter`. Those in use come first, and can be removed. */
export function FilterChips({ filter, onChange, catalogue }) {
  const { choose } = useDialogs();
  const parts = useFilterParts(filter, catalogue);
  const set = (part, value) => onChange({ ...filter, [part]: value });

  async function pick({ part, title, options }) {
    const index = await choose({ title, options: options.map((option, value) => ({ ...option, value })) });
    if (index !== undefined) set(part, options[index].value);
  }

  return (
    <ChipRow scroll>
      {sortBy(parts, ({ text }) => Number(!text)).map((each) => (
        <Chip
          key={each.part}
          icon={each.icon}
          label={each.text || each.title}
          selected={Boolean(each.text)}
          onPress={each.options && (() => pick(each))}
          onRemove={each.text ? () => set(each.part, undefined) : undefined}
        />
      ))}
    </ChipRow>
  );
}

function useFilterParts({ period, categoryId, accountId, kind, merchant, goalId }, catalogue) {
  const { t } = useTranslation();
  const month = monthOf(useToday());
  const periodName = usePeriodName();
  const lookOf = useCategoryLook(catalogue);
  const periods = [
    ...range(3).map((back) => periodAround('month', addMonths(month, -back))),
    ...range(2).map((back) => periodAround('year', addMonths(month, -12 * back))),
  ];
  const kindName = (each) => t(`spending.kinds.${each}`);
  const categoryIds = [...catalogue.categories.map(({ id }) => id), UNCATEGORISED];

  return [
    {
      part: 'period',
      icon: Calendar,
      title: t('spending.transactions.when'),
      text: period && periodName(period),
      options: periods.map((value) => ({ value, label: periodName(value) })),
    },
    {
      part: 'categoryId',
      title: t('spending.editor.category'),
      text: categoryId && lookOf(categoryId).name,
      options: categoryIds.map((value) => ({ value, label: lookOf(value).name, ...lookOf(value) })),
    },
    {
      part: 'accountId',
      title: t('spending.editor.account'),
      text: catalogue.account(accountId)?.name,
      options: catalogue.accounts.map(accountOption),
    },
    {
      part: 'kind',
      title: t('spending.editor.kind'),
      text: kind && kindName(kind),
      options: TRANSACTION_KINDS.map((value) => ({ value, label: kindName(value) })),
    },
    merchant && { part: 'merchant', icon: Store, text: merchant },
    goalId && { part: 'goalId', icon: Target, text: catalogue.goal(goalId)?.name ?? t('spending.goals.gone') },
  ].filter(Boolean);
}
