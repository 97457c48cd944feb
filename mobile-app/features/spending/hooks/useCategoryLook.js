import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { useLook } from '../../../hooks/index.js';
import { iconNamed } from '../components/icons.js';

/** `lookOf(categoryId)` gives a `name`, an `icon`, a `color` and a chart's `fill`, also for a category that is gone. */
export function useCategoryLook(catalogue) {
  const { t } = useTranslation();
  const { hues, fills } = useLook().colors;
  return (id) => {
    const { name = t('spending.categories.none'), icon, hue = 'slate' } = catalogue.category(id) ?? {};
    return { name, icon: icon ? iconNamed(icon) : CircleDashed, color: hues[hue], fill: fills[hue] };
  };
}
