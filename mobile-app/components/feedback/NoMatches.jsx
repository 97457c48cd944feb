import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from './BlankSlate.jsx';

/** A search that found nothing. `onClear` offers the whole list again, and `filtered` says that filters are on too. */
export function NoMatches({ filtered, onClear }) {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon={SearchX}
      title={t('common.noMatches')}
      message={t(filtered ? 'common.filterAdvice' : 'common.searchAdvice')}
      action={onClear && { label: t('common.showEverything'), variant: 'soft', onPress: onClear }}
    />
  );
}
