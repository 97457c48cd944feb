import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';

import { BlankSlate, IconButton, LoadedPage, Page } from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { Hits } from '../../search/index.js';
import { useTagActions } from '../hooks/useTagActions.js';
import { useTagsQuery } from '../hooks/useTags.js';

/** Everything that carries the tag `id`. */
export function TagScreen({ route }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const query = useTagsQuery({ select: (tags) => tags.get(route.params.id) ?? null });
  const { showMenu } = useTagActions();
  const slate = (name) => (
    <BlankSlate icon={Hash} title={t(`tags.blank.${name}.title`)} message={t(`tags.blank.${name}.message`)} />
  );
  return (
    <LoadedPage title={t('tags.title')} query={query} missing={slate('gone')}>
      {(tag) => (
        <Page
          title={`#${tag.name}`}
          actions={<IconButton icon={Ellipsis} label={t('common.more')} onPress={() => showMenu(tag, screens.close)} />}
        >
          <Hits tagId={tag.id} renderBlank={() => slate('unused')} />
        </Page>
      )}
    </LoadedPage>
  );
}
