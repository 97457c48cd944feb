import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocPreview } from '../../../../components/editor/index.js';
import { AppText, Panel, Segments } from '../../../../components/index.js';
import { docFromText, EMPTY_DOC } from '../../../../utils/richText/index.js';
import { Differences } from './Differences.jsx';

/** A version against the note as it is now, against the version before it, or by itself. */
export function VersionViews({ version, before, note }) {
  const { t } = useTranslation();
  const isConflict = version.reason === 'conflict';
  const views = [note && 'now', !isConflict && 'before', 'whole'].filter(Boolean);
  const [view, setView] = useState(views[0]);

  const [older, newer] = useMemo(() => {
    // Only a losing edit brings its title along.
    const docOf = ({ title, body }) => (isConflict ? { type: 'doc', content: [docFromText(title), body] } : body);
    return [view === 'now' ? docOf(note) : (before?.body ?? EMPTY_DOC), docOf(version)];
  }, [view, version, before, note, isConflict]);

  return (
    <>
      {views.length > 1 && (
        <Segments
          label={t('notes.history.show')}
          options={views.map((value) => ({ value, label: t(`notes.history.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <Panel>
        {view === 'whole' ? (
          <>
            {version.title !== '' && <AppText variant="title">{version.title}</AppText>}
            <DocPreview doc={version.body} />
          </>
        ) : (
          <Differences
            before={older}
            after={newer}
            addedLabel={t(`notes.history.legend.${view}.added`)}
            removedLabel={t(`notes.history.legend.${view}.removed`)}
            sameLabel={t(`notes.history.legend.${view}.same`)}
          />
        )}
      </Panel>
    </>
  );
}
