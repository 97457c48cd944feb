import { useTranslation } from 'react-i18next';

import { ActionButton, FoldedChips, Labelled, Sheet } from '../../../../components/index.js';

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
      {Object.entries(groups)
        .filter(([, chips]) => chips.length > 0)
        .map(([group, chips]) => (
          <Labelled key={group} label={t(`journal.filters.${group}`)}>
            <FoldedChips chips={chips.map(({ toggle, ...chip }) => ({ ...chip, onPress: toggle }))} />
          </Labelled>
        ))}
    </Sheet>
  );
}
