import Archive from 'lucide-react-native/icons/archive';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { useMomentWords } from '../../hooks/useMomentWords.js';

const LOOKS = {
  edit: { icon: PenLine, hue: 'violet' },
  beforeRestore: { icon: Archive, hue: 'amber' },
  restore: { icon: RotateCcw, hue: 'teal' },
};

/** When a version was kept, and how much had changed. */
export function VersionRow({ version, onPress }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const moments = useMomentWords();
  const { icon, hue } = LOOKS[version.reason];
  const amounts = ['added', 'removed']
    .filter((change) => version[change] > 0)
    .map((change) => t(`notes.history.amounts.${change}`, { count: version[change] }));
  const reason = version.reason !== 'edit' && t(`notes.history.reasons.${version.reason}`);

  return (
    <ListRow
      icon={icon}
      color={colors.hues[hue]}
      title={moments.full(version.savedAt)}
      detail={[reason, ...amounts].filter(Boolean).join(' · ') || t('notes.history.sameWords')}
      onPress={onPress}
    />
  );
}
