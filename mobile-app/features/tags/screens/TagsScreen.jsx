import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { BlankSlate, IconButton, ListRow, Loaded, Page, RowList } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { useTagActions } from '../hooks/useTagActions.js';
import { useTagsQuery } from '../hooks/useTags.js';

export function TagsScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const query = useTagsQuery();
  const { create } = useTagActions();

  const renderTag = ({ id, name }) => <ListRow icon={Hash} title={name} onPress={() => screens.open('Tag', { id })} />;
  const blank = (
    <BlankSlate
      icon={Hash}
      title={t('tags.empty.title')}
      message={t('tags.empty.message')}
      action={{ label: t('tags.empty.action'), onPress: create }}
    />
  );

  return (
    <Page title={t('tags.title')} actions={<IconButton icon={Plus} label={t('tags.new')} onPress={create} />}>
      <Loaded query={query}>{({ all }) => <RowList rows={all} renderRow={renderTag} blank={blank} />}</Loaded>
    </Page>
  );
}
