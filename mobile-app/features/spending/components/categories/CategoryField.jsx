import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, PickerField, Sheet } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';
import { useCategoryLook } from '../../hooks/useCategoryLook.js';
import { TileGrid } from '../TileGrid.jsx';

/** Picks a category of spending, or of income, from a grid of their icons. */
export function CategoryField({ value, onChange, catalogue, isIncome }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const lookOf = useCategoryLook(catalogue);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('spending.editor.category');
  const chosen = catalogue.category(value) && lookOf(value);

  const closeAnd = (next) => () => {
    setIsOpen(false);
    next();
  };
  const tiles = catalogue.categories
    .filter((category) => category.isIncome === isIncome)
    .map(({ id, name }) => ({
      key: id,
      label: name,
      icon: lookOf(id).icon,
      color: lookOf(id).color,
      onPress: closeAnd(() => onChange(id)),
    }));

  return (
    <>
      <PickerField
        label={label}
        icon={chosen?.icon}
        color={chosen?.color}
        text={chosen?.name}
        placeholder={t('spending.editor.choose')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <TileGrid label={label} tiles={tiles} columns={3} chosenKey={value} />
        <ActionButton
          variant="soft"
          icon={Pencil}
          label={t('spending.categories.manage')}
          onPress={closeAnd(() => screens.open('Categories'))}
        />
      </Sheet>
    </>
  );
}
