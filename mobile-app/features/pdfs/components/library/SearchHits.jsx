import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Loaded, MatchedText, NoMatches, RowList, Tappable } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useLook, useScreens, useVaultQuery } from '../../../../hooks/index.js';
import { paramsOfHit, searchPdfs } from '../../services/searching.js';
import { Cover } from './Cover.jsx';
import { ReadingStatus } from './ReadingStatus.jsx';
import { noteScroll } from './stillness.js';

const HITS_AT_A_TIME = 12;

/** The titles and pages that match. More arrive by themselves as recognition goes on. */
export function SearchHits({ query, pdfs }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const [more, setMore] = useState(null);
  const limit = more?.query === query ? more.limit : HITS_AT_A_TIME;
  const search = useVaultQuery(['pdfs', 'search', query, limit], (vault) => searchPdfs(vault, query, { limit }), {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <Loaded query={search}>
      {({ hits, total }) => (
        <RowList
          rows={hits}
          keyboardDismissMode="on-drag"
          onScroll={noteScroll}
          onEndReached={() => hits.length < total && setMore({ query, limit: hits.length + HITS_AT_A_TIME })}
          renderRow={(hit) => (
            <HitRow
              {...hit}
              pdf={pdfs.find(({ id }) => id === hit.pdf.id) ?? hit.pdf}
              onPress={() => screens.open('PdfViewer', paramsOfHit(hit, query))}
            />
          )}
          ListHeaderComponent={
            <Column style={styles.header}>
              <ReadingStatus />
              {total > 0 && (
                <AppText role="status" variant="label" tone="secondary" style={styles.count}>
                  {t('pdfs.search.results', { count: total })}
                </AppText>
              )}
            </Column>
          }
          blank={<NoMatches />}
        />
      )}
    </Loaded>
  );
}

function HitRow({ pdf, number, snippet, onPress }) {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const place = snippet ? t('pdfs.page', { number }) : t('pdfs.pageCount', { count: pdf.pageOrder.length });
  return (
    <Tappable wide onPress={onPress} style={styles.row}>
      {!largeText && <Cover pdf={pdf} wellRatio={0.78} style={styles.cover} />}
      <Column gap="xs" grow>
        <AppText variant="strong" numberOfLines={largeText ? 2 : 1}>
          {pdf.title}
        </AppText>
        <AppText variant="badge" tone="accent" tabular>
          {place}
        </AppText>
        {snippet && <MatchedText {...snippet} variant="small" tone="secondary" numberOfLines={3} />}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  count: { paddingHorizontal: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, paddingHorizontal: space.md, paddingVertical: 14 },
  cover: { width: 48 },
});
