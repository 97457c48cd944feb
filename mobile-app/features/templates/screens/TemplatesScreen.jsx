import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { ActionButton, IconButton, Loaded, Page, PageScroll } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { useAction, useScreens, useVault } from '../../../hooks/index.js';
import { NoTemplates } from '../components/NoTemplates.jsx';
import { TemplateCard } from '../components/TemplateCard.jsx';
import { WeekdayDefaults } from '../components/WeekdayDefaults.jsx';
import { useTemplateMenu } from '../hooks/useTemplateMenu.js';
import { useTemplatesQuery } from '../hooks/useTemplates.js';
import { orderTemplates, restoreBuiltIns } from '../services/index.js';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const screens = useScreens();
  const create = () => screens.open('TemplateEditor');
  return (
    <Page title={t('templates.title')} actions={<IconButton icon={Plus} label={t('templates.new')} onPress={create} />}>
      <Loaded query={useTemplatesQuery()}>{(templates) => <Library templates={templates} onCreate={create} />}</Loaded>
    </Page>
  );
}

function Library({ templates, onCreate }) {
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const scroller = useAnimatedRef();
  const openMenu = useTemplateMenu(templates);
  return (
    <PageScroll ref={scroller} gap="lg">
      {templates.length === 0 ? (
        <NoTemplates onCreate={onCreate} />
      ) : (
        <>
          <Sortable.Grid
            customHandle
            columns={1}
            rowGap={space.sm}
            activeItemScale={1.02}
            dragActivationDelay={0}
            overDrag="vertical"
            scrollableRef={scroller}
            data={templates}
            renderItem={({ item }) => <TemplateCard template={item} onMenu={openMenu} />}
            onDragEnd={({ data }) => act(() => orderTemplates(vault, data))}
          />
          <WeekdayDefaults templates={templates} />
        </>
      )}
      <ActionButton
        variant="plain"
        compact
        icon={RotateCcw}
        label={t('templates.restore')}
        onPress={() => act(() => restoreBuiltIns(vault, t), t('templates.restored'))}
      />
    </PageScroll>
  );
}
