import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton.jsx';
import { Chip, ChipRow } from './Chip.jsx';

/** Any `children`, then the `first` of many `chips` and all that are selected. Each is an `id` with a Chip's props. */
export function FoldedChips({ chips, first = 12, children }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(first);
  const shown = chips.filter(({ selected }, index) => selected || index < limit);
  return (
    <ChipRow>
      {children}
      {shown.map(({ id, ...chip }) => (
        <Chip key={id} {...chip} />
      ))}
      {shown.length < chips.length && (
        <ActionButton variant="plain" compact label={t('common.showMore')} onPress={() => setLimit(limit * 4)} />
      )}
    </ChipRow>
  );
}
