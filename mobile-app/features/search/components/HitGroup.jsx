import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, Column, IconDisc, MatchedText, RowGroup, Tappable } from '../../../components/index.js';
import { makeStyles, useFormats, useLook, useScreens, useToday } from '../../../hooks/index.js';
import { createMatcher } from '../../../services/search/index.js';

/** What one feature found. */
export function HitGroup({ labelKey, icon, hits, hasMore, query, onMore }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { largeText } = useLook();
  const formats = useFormats();
  const screens = useScreens();
  const today = useToday();
  const matcher = createMatcher(query);
  return (
    <RowGroup title={t(labelKey)}>
      {hits.map(({ id, title, snippet, day, caption, open }) => (
        <Tappable key={id} wide onPress={() => screens.open(open.screen, open.params)} style={styles.hit}>
          {!largeText && <IconDisc icon={icon} />}
          <Column gap="none" grow>
            {Boolean(title) && (
              <MatchedText text={title} ranges={matcher.ranges(title)} variant="strong" tone="text" numberOfLines={2} />
            )}
            {Boolean(snippet?.text) && <MatchedText {...snippet} variant="small" tone="secondary" numberOfLines={2} />}
            {Boolean(day || caption) && (
              <AppText variant="caption" tone="faint">
                {[day && formats.relativeDay(day, today), caption && t(caption.key, caption.values)]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            )}
          </Column>
        </Tappable>
      ))}
      {hasMore && <ActionButton variant="plain" compact label={t('common.showMore')} onPress={onMore} />}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({
  hit: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: space.md, paddingVertical: 12 },
}));
