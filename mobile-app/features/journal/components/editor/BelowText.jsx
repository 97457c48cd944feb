import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column } from '../../../../components/index.js';
import { useLook, useScreens } from '../../../../hooks/index.js';
import { EntryMemos } from '../../../memos/index.js';
import { HealthChips, WeatherChip } from '../../../surroundings/index.js';
import { TagChips } from '../../../tags/index.js';

export function BelowText({ entry, needsLocation, onChange, onAskMore, children }) {
  const { colors } = useLook();
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Column gap="sm">
      <EntryMemos entry={entry} />
      <ChipRow>
        <TagChips value={entry.tagIds} onChange={(tagIds) => onChange({ tagIds })} />
        <WeatherChip
          value={entry.weather}
          needsLocation={needsLocation}
          onChange={(weather) => onChange({ weather })}
        />
        <HealthChips day={entry.day} value={entry.health} onChange={(health) => onChange({ health })} />
        {entry.chatId !== null && (
          <Chip
            icon={MessageCircle}
            label={t('journal.editor.fromChat')}
            onPress={() => screens.replace('DailyChat', { id: entry.chatId })}
          />
        )}
        {onAskMore && (
          <Chip
            icon={Sparkles}
            color={colors.accent}
            label={t('journalAi.actions.question')}
            spokenLabel={t('journalAi.askMoreAboutThis')}
            onPress={onAskMore}
          />
        )}
      </ChipRow>
      {children}
    </Column>
  );
}
