import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankSlate, Ghosts, IconButton, Loaded, Page, PageList, SectionTitle } from '../../../components/index.js';
import { makeStyles, useScreens } from '../../../hooks/index.js';
import { ProjectProgress } from '../components/projects/ProjectProgress.jsx';
import { ProjectSheet } from '../components/projects/ProjectSheet.jsx';
import { useListedQuery, useProgressQuery } from '../hooks/usePlannerData.js';
import { nextTasksByProject } from '../model/agenda.js';

const CARD_HEIGHT = 128;
const ARCHIVE = { id: 'archive' };

export function ProjectsScreen() {
  const { t } = useTranslation();
  const query = useProgressQuery();
  const [isMaking, setIsMaking] = useState(false);
  const create = () => setIsMaking(true);
  const blank = (
    <BlankSlate
      icon={FolderKanban}
      title={t('projects.empty.title')}
      message={t('projects.empty.message')}
      action={{ label: t('projects.empty.action'), onPress: create }}
    />
  );
  return (
    <Page title={t('projects.title')} actions={<IconButton icon={Plus} label={t('projects.new')} onPress={create} />}>
      <Loaded query={query} ghost={<Ghosts count={4} cardHeight={CARD_HEIGHT} />}>
        {(projects) => <ProjectCards projects={projects} blank={blank} />}
      </Loaded>
      <ProjectSheet open={isMaking} onClose={() => setIsMaking(false)} />
    </Page>
  );
}

function ProjectCards({ projects, blank }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const screens = useScreens();
  const { data: listed } = useListedQuery();
  const nextTasks = useMemo(() => nextTasksByProject(listed ?? []), [listed]);
  const active = projects.filter(({ archived }) => !archived);
  const archived = projects.filter((project) => project.archived);
  const [showsArchived, setShowsArchived] = useState(active.length === 0);
  const rows = archived.length > 0 ? [...active, ARCHIVE, ...(showsArchived ? archived : [])] : active;

  const archiveTitle = (
    <SectionTitle
      title={t('projects.archivedTitle')}
      detail={archived.length}
      action={{
        label: t(showsArchived ? 'projects.hide' : 'projects.show'),
        onPress: () => setShowsArchived(!showsArchived),
      }}
    />
  );
  const renderCard = (project) => (
    <ProjectProgress
      project={project}
      title={project.name}
      nextTask={nextTasks.get(project.id)}
      onPress={() => screens.open('Project', { id: project.id })}
    />
  );

  return (
    <PageList
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={(row) => (row === ARCHIVE ? 'title' : 'card')}
      renderItem={({ item }) => <View style={styles.row}>{item === ARCHIVE ? archiveTitle : renderCard(item)}</View>}
      ListEmptyComponent={blank}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ row: { paddingBottom: space.md } }));
