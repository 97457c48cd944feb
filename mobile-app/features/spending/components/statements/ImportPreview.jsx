import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components/index.js';
import { useFormats, useToday } from '../../../../hooks/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { useFirstFew } from '../../hooks/useFirstFew.jsx';
import { useMoneyIn } from '../../hooks/useMoney.js';
import { FigureTiles } from '../Figure.jsx';
import { MoneyRow } from '../MoneyRow.jsx';
import { Section } from '../Section.jsx';

/** What `planImport` found. */
export function ImportPreview({ transactions, balances, recordedCount, leftOutCount, account, catalogue }) {
  const { t } = useTranslation();
  const today = useToday();
  const formats = useFormats();
  const moneyIn = useMoneyIn();
  const lookOf = useCategoryLook(catalogue);
  const { shown, moreRow } = useFirstFew(transactions);
  const note =
    balances.length > 0 &&
    t('spending.statement.keepsBalance', { day: formats.day(balances[0].date, 'shortWithYear') });

  return (
    <>
      <FigureTiles
        figures={[
          { label: t('spending.statement.fresh'), value: formats.number(transactions.length) },
          { label: t('spending.statement.recorded'), value: formats.number(recordedCount) },
        ]}
      />
      {leftOutCount > 0 && (
        <Notice
          tone="warning"
          message={t('spending.statement.leftOut', { count: leftOutCount, currency: account.currency })}
        />
      )}
      {shown.length > 0 && (
        <Section title={t('spending.statement.preview')} note={note}>
          {shown.map(({ merchant, categoryId, amountMinor, currency, date, billId }, index) => (
            <MoneyRow
              key={index}
              {...lookOf(categoryId)}
              title={merchant || lookOf(categoryId).name}
              detail={billId ? t('spending.statement.settles') : lookOf(categoryId).name}
              detailTone={billId ? 'success' : 'faint'}
              amount={moneyIn(currency).signed(amountMinor)}
              amountTone={amountMinor > 0 ? 'success' : 'text'}
              aside={formats.relativeDay(date, today)}
            />
          ))}
          {moreRow}
        </Section>
      )}
    </>
  );
}
