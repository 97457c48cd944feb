import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { foldText } from '../../utils/foldText.js';
import { AppText } from '../basics/AppText.jsx';
import { Glyph } from '../basics/Glyph.jsx';
import { SearchField } from '../forms/SearchField.jsx';
import { ListRow } from '../lists/ListRow.jsx';

/** A list this long gets a search field. */
export const SEARCH_FROM = 16;

/** Options to pick one from. With a `value` they are radio buttons, and without, a menu. */
export function OptionList({ options, value, onAnswer }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const renderOption = (option) => (
    <ListRow
      key={String(option.value)}
      {...(value !== undefined && { role: 'radio', 'aria-checked': option.value === value })}
      title={option.label}
      detail={option.detail}
      icon={option.icon}
      color={option.color}
      danger={option.danger}
      disabled={option.disabled}
      trailing={option.value === value ? <Glyph icon={Check} tone="accent" /> : null}
      onPress={() => onAnswer(option.value)}
      style={styles.option}
    />
  );

  if (options.length < SEARCH_FROM) return <View>{options.map(renderOption)}</View>;

  const wanted = foldText(query.trim());
  return (
    <>
      <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      <FlatList
        data={options.filter(({ label, detail = '' }) => foldText(`${label} ${detail}`).includes(wanted))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={SEARCH_FROM}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText tone="secondary" centered>
            {t('common.noMatches')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ option: { minHeight: 52, paddingHorizontal: 0 } });
