import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText, Column, IconButton, OpeningHeading, Row } from '../../../components/index.js';
import { makeStyles, useBackButton } from '../../../hooks/index.js';

/** The entries of a spot or an area, over the foot of the map. */
export function SpotEntries({ title, entries, renderEntry, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  useBackButton(true, onClose);
  return (
    <View style={styles.panel}>
      <Row style={styles.heading}>
        <Column gap="none" grow>
          <OpeningHeading variant="strong" numberOfLines={1}>
            {title}
          </OpeningHeading>
          <AppText variant="caption" tone="faint">
            {t('journal.count', { count: entries.length })}
          </AppText>
        </Column>
        <IconButton variant="plain" icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <FlatList
        data={entries}
        renderItem={({ item }) => renderEntry(item)}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, shadow, sizes, space }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: largeText ? '100%' : '80%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.background,
    ...shadow.lg,
  },
  heading: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  list: { gap: space.sm, paddingHorizontal: space.sm, paddingBottom: sizes.plus + space.sm },
}));
