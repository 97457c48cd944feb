import Columns from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ListRow, SelectField, Sheet, SideBySide, SwitchRow } from '../../../../components/index.js';

/** A row that opens a sheet, to put right a wrong guess at a statement's `layout`. */
export function ColumnChoices({ statement: { headings, rows }, layout, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('spending.statement.columns');
  const close = () => setIsOpen(false);
  const isSplit = layout.incoming !== null;

  const columns = headings.map((heading, value) => ({
    value,
    label: heading || t('spending.statement.column', { number: value + 1 }),
    detail: rows.find((row) => row[value])?.[value],
  }));
  const orNone = [{ value: null, label: t('common.none') }, ...columns];
  const bound = (part, label) => ({
    label,
    value: layout[part],
    onChange: (value) => onChange({ ...layout, [part]: value }),
  });

  return (
    <>
      <ListRow icon={Columns} title={title} onPress={() => setIsOpen(true)} />
      <Sheet
        open={isOpen}
        title={title}
        onClose={close}
        footer={<ActionButton label={t('common.done')} onPress={close} />}
      >
        <SideBySide>
          <SelectField options={columns} {...bound('date', t('spending.editor.date'))} />
          <SelectField options={orNone} {...bound('name', t('spending.editor.merchant'))} />
        </SideBySide>
        <SideBySide>
          <SelectField
            options={columns}
            {...bound('amount', t(isSplit ? 'spending.statement.moneyOut' : 'spending.editor.amount'))}
          />
          <SelectField options={orNone} {...bound('incoming', t('spending.statement.moneyIn'))} />
        </SideBySide>
        {!isSplit && layout.side === null && (
          <SwitchRow bare {...bound('isFlipped', t('spending.statement.flipped'))} />
        )}
        {/^\d\d?[/-]\d/.test(rows[0][layout.date]) && (
          <SwitchRow bare {...bound('monthFirst', t('spending.statement.monthFirst'))} />
        )}
      </Sheet>
    </>
  );
}
