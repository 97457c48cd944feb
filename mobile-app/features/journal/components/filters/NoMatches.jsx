import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '../../../../components/index.js';

/** @param {{ kind: 'entries' | 'photos' }} props */
export function NoMatches({ kind, onClear }) {
  const { t } = useTranslation();
  return (
    <BlankSlate
      icon={SearchX}
      title={t(`journal.noMatches.${kind}.title`)}
      message={t('journal.noMatches.message')}
      action={{ variant: 'soft', label: t(`journal.noMatches.${kind}.action`), onPress: onClear }}
    />
  );
}
