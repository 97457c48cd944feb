import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, BlankSlate, Column, IconButton, LoadedPage, Notice, Page } from '../../../components/index.js';
import { makeStyles } from '../../../hooks/index.js';
import { ItemList } from '../components/list/ItemList.jsx';
import { ProjectProgress } from '../components/projects/ProjectProgress.jsx';
import { ProjectSheet } from '../components/projects/ProjectSheet.jsx';
import { useQuickAdd } from '../components/quickAdd/QuickAddProvider.jsx';
import { useItemLabels, useProgressQuery } from '../hooks/usePlannerData.js';
import { useProjectActions } from '../hooks/useProjectActions.js';
import { NO_FILTER } from '../model/filters.js';

export function ProjectScreen({ route }) {
  const { t } = useTranslation();
  const query = useProgressQuery({ select: (all) => all.find(({ id }) => id === route.params.id) ?? null });
  const gone = <BlankSlate icon={FolderOpen} title={t('projects.deleted')} message={t('projects.gone')} />;
  return (
    <LoadedPage title={t('projects.project')} query={query} missing={gone}>
      {(project) => <Project project={project} />}
    </LoadedPage>
  );
}

function Project({ project }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const openQuickAdd = useQuickAdd();
  const [isEditing, setIsEditing] = useState(false);
  const { showMenu, restore } = useProjectActions(project, () => setIsEditing(true));
  const filter = useMemo(() => ({ ...NO_FILTER, projectId: project.id }), [project.id]);
  const allLabels = useItemLabels();
  // Every row here is in this project, so none needs to say so.
  const labels = useMemo(() => ({ ...allLabels, projectOf: () => undefined }), [allLabels]);
  const count = project.total - project.done;

  const header = (
    <Column style={styles.header}>
      {project.archived && (
        <Notice message={t('projects.isArchived')} actions={[{ label: t('projects.restore'), onPress: restore }]} />
      )}
      {project.total > 0 && <ProjectProgress project={project} title={t('projects.left', { count })} />}
    </Column>
  );

  return (
    <Page
      title={project.name}
      actions={<IconButton icon={Ellipsis} label={t('common.more')} onPress={showMenu} />}
      footer={
        <ActionButton icon={Plus} label={t('projects.add')} onPress={() => openQuickAdd({ projectId: project.id })} />
      }
    >
      <ItemList
        showsOpen
        showsHistory
        filter={filter}
        labels={labels}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <BlankSlate icon={FolderOpen} title={t('projects.blank.title')} message={t('projects.blank.message')} />
        }
      />
      <ProjectSheet open={isEditing} project={project} onClose={() => setIsEditing(false)} />
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({ header: { paddingBottom: space.md } }));
