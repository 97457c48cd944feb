import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column } from '../../../../components/index.js';
import { useScreens } from '../../../../hooks/index.js';
import { EntryMemos } from '../../../memos/index.js';
import { HealthChips, WeatherChip } from '../../../surroundings/index.js';
import { TagChips } from './TagChips.jsx';

export function BelowText({ entry, memoRecorder, onChange, children }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Column gap="sm">
      <EntryMemos recorder={memoRecorder} entry={entry} />
      <ChipRow>
        <TagChips value={entry.tagIds} onChange={(tagIds) => onChange({ tagIds })} />
        <WeatherChip value={entry.weather} onChange={(weather) => onChange({ weather })} />
        <HealthChips day={entry.day} value={entry.health} onChange={(health) => onChange({ health })} />
        {entry.chatId !== null && (
          <Chip
            icon={MessageCircle}
            label={t('journal.editor.fromChat')}
            onPress={() => screens.replace('DailyChat', { id: entry.chatId })}
          />
        )}
      </ChipRow>
      {children}
    </Column>
  );
}
