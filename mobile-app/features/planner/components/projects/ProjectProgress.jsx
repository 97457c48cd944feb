import Archive from 'lucide-react-native/icons/archive';
import Folder from 'lucide-react-native/icons/folder';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Column, IconDisc, Panel, ProgressTrack, Row } from '../../../../components/index.js';
import { makeStyles, useFormats, useLook } from '../../../../hooks/index.js';

/** A card of how far a project has come, under `title`. */
export function ProjectProgress({ project, title, nextTask, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors, largeText } = useLook();
  const { done, total, archived } = project;
  const color = colors.hues[project.color];
  const fraction = total && done / total;
  const progress = total
    ? t('projects.progress', { done: formats.number(done), total: formats.number(total) })
    : t('projects.noTasks');
  const icon = fraction === 1 ? FolderCheck : Folder;
  return (
    <Panel {...(onPress && { onPress, label: `${title}, ${progress}` })} style={styles.card}>
      <Row style={styles.line}>
        {!largeText && <IconDisc icon={archived ? Archive : icon} color={color} size={40} />}
        <Column gap="none" grow>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="small" tone="faint" tabular>
            {progress}
          </AppText>
        </Column>
        {total > 0 && (
          <AppText variant="heading" tabular style={{ color }}>
            {/* Rounded down, so that only a finished project reads 100%. */}
            {formats.percent(Math.floor((done * 100) / total) / 100)}
          </AppText>
        )}
      </Row>
      <View aria-hidden={Boolean(onPress)}>
        <ProgressTrack fraction={fraction} label={progress} color={colors.fills[project.color]} />
      </View>
      {nextTask && (
        <AppText variant="small" tone="secondary" numberOfLines={largeText ? 2 : 1}>
          {t('projects.next', { title: nextTask.title })}
        </AppText>
      )}
    </Panel>
  );
}

const useStyles = makeStyles(() => ({ card: { gap: 12 }, line: { gap: 12 } }));
