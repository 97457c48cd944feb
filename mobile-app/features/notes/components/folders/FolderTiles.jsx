import Folder from 'lucide-react-native/icons/folder';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Glyph, Row, Tappable } from '../../../../components/index.js';
import { withAlpha } from '../../../../constants/theme.js';
import { makeStyles, useFormats, useLook, useScreens } from '../../../../hooks/index.js';
import { SidewaysList } from '../library/SidewaysList.jsx';

/** The folders directly inside one, side by side. */
export const FolderTiles = memo(function FolderTiles({ folders, parentId }) {
  const renderFolder = (folder) => <FolderTile key={folder.id} folder={folder} count={folders.countIn(folder.id)} />;
  return <SidewaysList>{folders.childrenOf(parentId).map(renderFolder)}</SidewaysList>;
});

function FolderTile({ folder: { id, name, color }, count }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useLook();
  const formats = useFormats();
  const screens = useScreens();
  const hue = colors.fills[color] ?? colors.brand;
  return (
    <Tappable
      label={t('common.labelledValue', { label: name, value: t('notes.count', { count }) })}
      onPress={() => screens.open('NoteFolder', { id })}
      style={[styles.tile, { backgroundColor: withAlpha(hue, 0.13), borderColor: withAlpha(hue, 0.24) }]}
    >
      <Row spread>
        <Glyph icon={Folder} color={hue} size={22} filled />
        <AppText variant="caption" tone="secondary" tabular>
          {formats.number(count)}
        </AppText>
      </Row>
      <AppText variant="label" numberOfLines={1}>
        {name}
      </AppText>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, space, textScale }) => ({
  tile: {
    minWidth: 100,
    maxWidth: 150 * textScale,
    gap: space.sm,
    padding: 12,
    borderRadius: radius.md,
    borderWidth: 1,
  },
}));
