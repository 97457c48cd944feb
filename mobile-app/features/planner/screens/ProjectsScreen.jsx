import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BlankSlate,
  Ghosts,
  IconButton,
  Loaded,
  Page,
  PageScroll,
  Rise,
  SectionTitle,
} from '../../../components/index.js';
import { useScreens } from '../../../hooks/index.js';
import { ProjectProgress } from '../components/projects/ProjectProgress.jsx';
import { ProjectSheet } from '../components/projects/ProjectSheet.jsx';
import { useProgressQuery } from '../hooks/usePlannerData.js';

const CARD_HEIGHT = 98;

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
        {(projects) => <PageScroll>{projects.length > 0 ? <ProjectCards projects={projects} /> : blank}</PageScroll>}
      </Loaded>
      <ProjectSheet open={isMaking} onClose={() => setIsMaking(false)} />
    </Page>
  );
}

function ProjectCards({ projects }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const active = projects.filter(({ archived }) => !archived);
  const archived = projects.filter((project) => project.archived);
  const [showsArchived, setShowsArchived] = useState(active.length === 0);

  const renderCard = (project, index) => (
    <Rise key={project.id} order={index}>
      <ProjectProgress
        project={project}
        title={project.name}
        onPress={() => screens.open('Project', { id: project.id })}
      />
    </Rise>
  );

  return (
    <>
      {active.map(renderCard)}
      {archived.length > 0 && (
        <SectionTitle
          title={t('projects.archivedTitle')}
          detail={archived.length}
          action={{
            label: t(showsArchived ? 'projects.hide' : 'projects.show'),
            onPress: () => setShowsArchived(!showsArchived),
          }}
        />
      )}
      {showsArchived && archived.map(renderCard)}
    </>
  );
}
