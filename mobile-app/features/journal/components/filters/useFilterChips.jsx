import Hash from 'lucide-react-native/icons/hash';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { toggled } from '../../../../utils/collections.js';
import { useTags } from '../../../tags/index.js';
import { useJournalQuery } from '../../hooks/useJournalQuery.js';
import { MOODS } from '../../model/index.js';
import { loadFilterChoices } from '../../services/index.js';
import { MoodFace } from '../MoodFace.jsx';

const SWITCH_ICONS = { starred: Star, hasPhoto: Image, hasMemo: Mic };

/** Every filter on offer, in groups, each as `{ id, toggle }` and a Chip's props. Years and tags load once `isChoosing`. */
export function useFilterChips(filters, onChange, isChoosing) {
  const { t } = useTranslation();
  const { data: inUse } = useJournalQuery(['filterChoices'], loadFilterChoices, { enabled: isChoosing });
  const offered = (name) => new Set([...(inUse?.[name] ?? []), ...filters[name]]);
  const oneOf = (name, id) => ({
    id,
    selected: filters[name].includes(id),
    toggle: () => onChange((last) => ({ ...last, [name]: toggled(last[name], id) })),
  });
  return {
    only: Object.entries(SWITCH_ICONS).map(([id, icon]) => ({
      id,
      icon,
      label: t(`journal.filters.${id}`),
      selected: filters[id],
      toggle: () => onChange((last) => ({ ...last, [id]: !last[id] })),
    })),
    moods: MOODS.map((mood) => ({
      ...oneOf('moods', mood),
      label: t(`journal.moods.${mood}`),
      leading: <MoodFace mood={mood} size={20} />,
    })),
    years: [...offered('years')].map((year) => ({ ...oneOf('years', year), label: year })),
    tags: useTags()
      .of([...offered('tagIds')])
      .map(({ id, name }) => ({ ...oneOf('tagIds', id), label: name, icon: Hash })),
  };
}
