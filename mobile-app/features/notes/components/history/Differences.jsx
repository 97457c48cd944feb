import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { ActionButton, AppText, Column, Row } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles } from '../../../../hooks/index.js';
import { compareDocs } from '../../model/index.js';

const LINES_AT_ONCE = 120;
const THIN_SPACE = '\u2009';

/** Two documents as one text, in which what came is underlined and what went is struck through. */
export function Differences({ before, after, addedLabel, removedLabel, sameLabel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [limit, setLimit] = useState(LINES_AT_ONCE);
  const lines = useMemo(
    () => compareDocs(before, after, (count) => t('notes.history.drawing', { count })),
    [before, after, t],
  );
  if (lines.length === 0) return <AppText tone="secondary">{sameLabel}</AppText>;

  const labels = { added: addedLabel, removed: removedLabel };
  return (
    <Column gap="sm">
      <Row wrap style={styles.legend}>
        {Object.entries(labels).map(([change, label]) => (
          <AppText key={change} variant="badge" style={[styles.key, styles[change]]}>
            {label}
          </AppText>
        ))}
      </Row>
      {lines
        .slice(0, limit)
        .map(({ pieces, skipped }, index) =>
          pieces ? <Line key={index} pieces={pieces} labels={labels} /> : <Gap key={index} count={skipped} />,
        )}
      {lines.length > limit && (
        <ActionButton variant="soft" label={t('common.showMore')} onPress={() => setLimit(limit + LINES_AT_ONCE)} />
      )}
    </Column>
  );
}

function Line({ pieces, labels }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const spoken = pieces
    .filter(({ change }) => change)
    .map(({ text, change }) => t('common.labelledValue', { label: labels[change], value: text }));
  return (
    <AppText tone={spoken.length > 0 ? 'text' : 'secondary'} accessibilityHint={spoken.join('. ')}>
      {pieces.map(({ text, change }, index) => (
        <Fragment key={index}>
          {change && pieces[index - 1]?.change && THIN_SPACE}
          <Text style={styles[change]}>{text}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}

function Gap({ count }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.rule} />
      <AppText variant="caption" tone="secondary">
        {t('notes.history.unchanged', { count })}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  legend: { marginBottom: space.xs },
  key: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm, overflow: 'hidden' },
  added: { backgroundColor: withAlpha(colors.success, 0.2), textDecorationLine: 'underline' },
  removed: { backgroundColor: withAlpha(colors.danger, 0.16), textDecorationLine: 'line-through' },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
