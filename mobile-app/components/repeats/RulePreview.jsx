import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats, useLook } from '../../hooks/index.js';
import { nextOccurrences } from '../../utils/repeats/index.js';
import { Notice } from '../index.js';
import { useRepeatWords } from './useRepeatWords.js';

export const PREVIEWED_DATES = 3;

/** A rule in words, over its next dates. */
export function RulePreview({ rrule, firstDay }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wordsFor = useRepeatWords();
  const style = useLook().largeText ? 'mediumWithYear' : 'longWithYear';
  const dates = nextOccurrences(rrule, firstDay, PREVIEWED_DATES).map((day) => formats.day(day, style));
  return (
    <View aria-live="polite">
      <Notice
        tone={dates.length > 0 ? 'accent' : 'warning'}
        icon={Repeat}
        title={wordsFor(rrule, firstDay)}
        message={dates.join('\n') || t('repeats.noDates')}
      />
    </View>
  );
}
