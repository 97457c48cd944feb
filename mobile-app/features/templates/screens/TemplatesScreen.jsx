import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { DragGrid } from '../../../components/dragGrid/index.js';
import { ActionButton, IconButton, Loaded, Page, PageScroll } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { useAction, useScreens, useVault, useVaultQuery } from '../../../hooks/index.js';
import { NoTemplates } from '../components/NoTemplates.jsx';
import { TemplateCard } from '../components/TemplateCard.jsx';
import { WeekdayDefaults } from '../components/WeekdayDefaults.jsx';
import { useTemplateMenu } from '../hooks/useTemplateMenu.js';
import { useTemplatesQuery } from '../hooks/useTemplates.js';
import { hasChangedBuiltIns, orderTemplates, restoreBuiltIns } from '../services/index.js';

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
  const openMenu = useTemplateMenu(templates);
  const canRestore = useVaultQuery(['templates', 'changed'], hasChangedBuiltIns).data;
  const restore = () => act(() => restoreBuiltIns(vault), t('templates.restored'));
  const footer = (
    <>
      {templates.length > 0 ? <WeekdayDefaults templates={templates} /> : <NoTemplates onCreate={onCreate} />}
      {canRestore && (
        <ActionButton variant="plain" compact icon={RotateCcw} label={t('templates.restore')} onPress={restore} />
      )}
    </>
  );
  if (templates.length === 0) return <PageScroll>{footer}</PageScroll>;
  return (
    <DragGrid
      customHandle
      columns={1}
      gap={space.sm}
      activeItemScale={1.02}
      dragActivationDelay={0}
      overDrag="vertical"
      data={templates}
      renderItem={({ item }) => <TemplateCard template={item} onMenu={openMenu} />}
      onDragEnd={({ data }) => act(() => orderTemplates(vault, data))}
      footer={footer}
    />
  );
}
