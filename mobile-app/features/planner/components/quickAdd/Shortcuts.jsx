import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../../components/index.js';
import { useLook } from '../../../../hooks/index.js';
import { FIELD_LOOKS } from './fieldLooks.js';

const ADDABLE = ['date', 'time', 'reminderMin', 'priority', 'projectId', 'tags', 'place', 'rrule', 'durationMin'];

function canAdd(field, understood, choices) {
  if (field === 'tags') return true;
  if (field === 'reminderMin') return Boolean(understood.date) && understood.reminderMin === null;
  return !understood[field] && choices[field]?.options.length !== 0;
}

/** What the sentence has not said yet, for those who would rather tap. */
export function Shortcuts({ understood, choices, onAdd }) {
  const { t } = useTranslation();
  return (
    <ChipRow scroll inSheet>
      {ADDABLE.filter((field) => canAdd(field, understood, choices)).map((field) => (
        <Chip
          key={field}
          icon={FIELD_LOOKS[field].icon}
          label={t(`quickAdd.fields.${field}`)}
          onPress={() => onAdd(field)}
        />
      ))}
    </ChipRow>
  );
}

/** Saved names, in the shortcuts' place while a #tag or an @place is typed. */
export function Suggestions({ suggestions, onAccept }) {
  const { colors } = useLook();
  const { icon, hue } = FIELD_LOOKS[suggestions[0].field];
  return (
    <ChipRow scroll inSheet>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.name}
          icon={icon}
          color={colors.hues[hue]}
          label={suggestion.name}
          onPress={() => onAccept(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
