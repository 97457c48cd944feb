import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Row } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useLook, useScreens } from '../../../../hooks/index.js';

const INDENT = 20;
const DEEPEST_INDENT = 4;

/** A folder's row in the tree. */
export function FolderBranch({ folder: { id, name, color, parentId }, folders, isFolded, onFold, onMore }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const screens = useScreens();
  const depth = Math.min(folders.pathOf(parentId).length, DEEPEST_INDENT);
  return (
    <Row gap="none" style={[styles.branch, { paddingLeft: depth * INDENT }]}>
      <ListRow
        icon={Folder}
        color={colors.hues[color]}
        title={name}
        detail={t('notes.count', { count: folders.countIn(id) })}
        trailing={null}
        onPress={() => screens.open('NoteFolder', { id })}
        onLongPress={onMore}
        style={styles.name}
      />
      {folders.childrenOf(id).length > 0 && (
        <IconButton
          variant="plain"
          icon={isFolded ? ChevronRight : ChevronDown}
          label={t('notes.folders.inside', { name })}
          aria-expanded={!isFolded}
          onPress={onFold}
        />
      )}
      <IconButton variant="plain" icon={Ellipsis} label={t('common.moreFor', { name })} onPress={onMore} />
    </Row>
  );
}

const styles = StyleSheet.create({
  branch: { paddingRight: space.xs },
  name: { flex: 1, paddingRight: 0 },
});
