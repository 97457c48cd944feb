import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components/index.js';
import { withCurrentTitles } from '../../model/index.js';
import { Differences } from '../history/Differences.jsx';

/** What writing help would change, against the original. */
export function Suggestion({ original, doc, refused, titleOf }) {
  const { t } = useTranslation();
  return (
    <>
      <Differences
        before={withCurrentTitles(original, titleOf)}
        after={withCurrentTitles(doc, titleOf)}
        addedLabel={t('notes.help.suggested')}
        removedLabel={t('notes.help.original')}
        sameLabel={t('notes.help.nothingToChange')}
      />
      {refused > 0 && <Notice message={t('notes.help.refused', { count: refused })} />}
    </>
  );
}
