import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { useLook } from '../../../hooks/index.js';
import { CATEGORY_ICONS } from '../components/icons.js';

/** `lookOf(categoryId)` gives a `name`, an `icon` and a `color`, also for a category that is gone. */
export function useCategoryLook(catalogue) {
  const { t } = useTranslation();
  const { hues } = useLook().colors;
  return (id) => {
    const category = catalogue.category(id);
    if (!category) return { name: t('spending.categories.none'), icon: CircleDashed, color: hues.slate };
    return { name: category.name, icon: CATEGORY_ICONS[category.icon] ?? Tag, color: hues[category.hue] ?? hues.slate };
  };
}
