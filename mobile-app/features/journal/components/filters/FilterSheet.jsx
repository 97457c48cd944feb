import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Chip, ChipRow, Labelled, Sheet } from '../../../../components/index.js';

const SHOWN_AT_FIRST = 12;

/** @param {{ groups: ReturnType<import('./useFilterChips.jsx').useFilterChips> }} props */
export function FilterSheet({ open, groups, onClear, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      title={t('journal.filters.title')}
      onClose={onClose}
      footer={<ActionButton label={t('common.done')} onPress={onClose} />}
      actions={onClear && <ActionButton variant="plain" compact label={t('common.clear')} onPress={onClear} />}
    >
      {Object.entries(groups).map(
        ([group, chips]) =>
          chips.length > 0 && <Group key={group} label={t(`journal.filters.${group}`)} chips={chips} />,
      )}
    </Sheet>
  );
}

function Group({ label, chips }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const shown = chips.filter(({ selected }, index) => selected || index < limit);
  return (
    <Labelled label={label}>
      <ChipRow>
        {shown.map(({ id, toggle, ...chip }) => (
          <Chip key={id} {...chip} onPress={toggle} />
        ))}
        {shown.length < chips.length && (
          <ActionButton variant="plain" compact label={t('common.showMore')} onPress={() => setLimit(limit * 4)} />
        )}
      </ChipRow>
    </Labelled>
  );
}
