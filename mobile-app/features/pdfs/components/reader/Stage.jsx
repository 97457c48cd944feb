import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Ghosts, InWebView, Trouble } from '../../../../components/index.js';
import { palettes, withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useLook, useVault } from '../../../../hooks/index.js';
import { toBase64 } from '../../../../utils/bytes.js';
import { sheetsOf } from '../../model/pages.js';
import { fileOf, loadPdf } from '../../services/documents.js';
import { loadPageMarks } from '../../services/marks.js';
import { openForRanges } from '../../services/ranges.js';
import { loadRecognisedLines } from '../../services/texts.js';
import { errorFromEngine } from '../../services/workshop.js';
import { readAsset, usePageScroller } from '../lazyParts.js';

/** Counts the writes to annotations, from here or from another phone. */
function useMarksRevision() {
  const vault = useVault();
  const [revision, setRevision] = useState(0);
  useEffect(() => vault.subscribe(({ types }) => types.has('pdfMark') && setRevision((last) => last + 1)), [vault]);
  return revision;
}

function createRangeReader(vault) {
  let source;
  return async (id, offset, length) => {
    source ??= await openForRanges(vault, id);
    return toBase64(await source.read(offset, length));
  };
}

/** Joins the pages, which live in a WebView on a phone, to the vault. `children` float over them. */
export function Stage({ ref, pdf, pagesLeft, isNight, reading, finding, annotating, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const look = useLook();
  // Dark pages are light ones, inverted.
  const { colors, scheme } = isNight ? { colors: palettes.light, scheme: 'light' } : look;
  const vault = useVault();
  const { data: PageScroller, error: loadFailure, refetch } = usePageScroller();
  const marksRevision = useMarksRevision();
  const [readRange] = useState(() => createRangeReader(vault));
  const [failure, setFailure] = useState(null);

  if (loadFailure) return <Trouble error={loadFailure} onRetry={() => refetch()} />;
  if (failure) return <Trouble error={failure} onRetry={() => setFailure(null)} />;

  return (
    <View style={styles.stage}>
      <View style={styles.behind}>{reading.page === null && <Ghosts count={1} cardHeight={480} />}</View>
      {PageScroller && (
        <InWebView
          ref={ref}
          page={PageScroller}
          file={fileOf(pdf)}
          revisions={{ sheets: pdf.editId, marks: marksRevision, text: pagesLeft }}
          labels={{ document: pdf.title, page: t('pdfs.page', { number: '#' }) }}
          colors={{
            ground: scheme === 'dark' ? colors.surface : colors.tint,
            paper: colors.paper,
            shadow: withAlpha(colors.onPaper, 0.18),
            accent: colors.primary,
            match: withAlpha(colors.brand, 0.3),
            current: withAlpha(palettes.dark.hues.amber, 0.6),
          }}
          isNight={isNight}
          query={finding.query}
          match={finding.match}
          tool={annotating.tool}
          pen={annotating.pen}
          selection={annotating.selection}
          readRange={readRange}
          readAsset={readAsset}
          readSheets={() => loadPdf(vault, pdf.id).then(sheetsOf, setFailure)}
          readPlace={reading.readPlace}
          readMarks={(page) => loadPageMarks(vault, pdf.id, page)}
          readRecognised={(page) => loadRecognisedLines(vault, pdf.id, page)}
          onPlace={reading.notePlace}
          onEdit={async (page, edit) => void (await annotating.edit(page, edit))}
          onSelect={annotating.select}
          onWrite={annotating.addText}
          onFail={(error) => setFailure(errorFromEngine(error))}
        />
      )}
      <View style={styles.floating}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, scheme, space }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: scheme === 'dark' ? colors.surface : colors.tint },
  behind: { position: 'absolute', inset: 0 },
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    pointerEvents: 'box-none',
  },
}));
