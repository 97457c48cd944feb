import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';
import { FIELD_LOOKS } from './fieldLooks.js';

const ADDABLE = ['date', 'time', 'priority', 'tags', 'place', 'rrule', 'durationMin'];

/** One line under the field: saved names while a #tag or @place is typed, and otherwise what can be added. */
export function Shortcuts({ understood, suggestions, onAdd, onAccept }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSuggesting = suggestions.length > 0;
  const missing = ADDABLE.filter((field) => field === 'tags' || !understood[field]);
  return (
    <ScrollView
      key={isSuggesting}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.name}
          icon={FIELD_LOOKS[suggestion.field].icon}
          label={suggestion.name}
          selected
          aria-pressed={undefined}
          accessibilityState={undefined}
          onPress={() => onAccept(suggestion)}
        />
      ))}
      {!isSuggesting &&
        missing.map((field) => (
          <Chip
            key={field}
            icon={FIELD_LOOKS[field].icon}
            label={t(`quickAdd.fields.${field}`)}
            onPress={() => onAdd(field)}
          />
        ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
}));
