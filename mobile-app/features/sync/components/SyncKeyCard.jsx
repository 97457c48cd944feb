import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { AppText, Notice, Panel } from '../../../components/index.js';
import { makeStyles, useFrame, useLook } from '../../../hooks/index.js';
import { groupsOf } from '../../../services/sync/index.js';
import { inBatches } from '../../../utils/collections.js';

const FOUR_GROUPS_WIDTH = 375;
const EN_SPACE = '\u2002';

/** The key as one text, so that it can be selected for a password manager, and the warning that goes with it. */
export function SyncKeyCard({ syncKey }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { textScale } = useLook();
  const groupsPerLine = useFrame().width / textScale >= FOUR_GROUPS_WIDTH ? 4 : 2;
  const lines = inBatches(groupsOf(syncKey), groupsPerLine).map((groups) => groups.join(EN_SPACE));
  return (
    <>
      <Panel role="group" aria-label={t('sync.key.label')} style={styles.card}>
        <AppText selectable variant="heading" tone="accent" tabular centered style={styles.key}>
          {lines.join('\n')}
        </AppText>
      </Panel>
      <Notice tone="warning" icon={PenLine} message={t('sync.key.warning')} />
    </>
  );
}

const useStyles = makeStyles(({ colors, space, type }) => ({
  card: { paddingHorizontal: space.xs, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.tintStrong },
  key: { letterSpacing: 2, lineHeight: type.heading.lineHeight + 12 },
}));
