import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../basics/AppText.jsx';
import { IconButton } from '../../basics/IconButton.jsx';
import { Row } from '../../basics/Stack.jsx';
import { BareInput } from '../../forms/BareInput.jsx';

const ROOM_ABOVE_MATCH = 160;

export function FindBar({ bridge, firstQuery, autoFocus, scrollToLine, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState({ query: firstQuery, step: 0 });
  const [found, setFound] = useState(null);
  const stepBy = (steps) => setSearch({ ...search, step: search.step + steps });

  useEffect(() => {
    bridge.run('find', search).then((result) => {
      setFound(result);
      if (result?.count > 0) scrollToLine(result.top - ROOM_ABOVE_MATCH);
    });
  }, [bridge, search, scrollToLine]);
  useEffect(() => () => void bridge.run('find', { query: '', step: 0 }), [bridge]);

  const canStep = found?.count > 1;
  return (
    <Row role="search" grow gap="none">
      <BareInput
        label={t('editor.find.label')}
        placeholder={t('editor.find.label')}
        value={search.query}
        onChange={(query) => setSearch({ query, step: 0 })}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <AppText role="status" aria-live="polite" variant="caption" tone="secondary" tabular>
        {found &&
          search.query !== '' &&
          t(found.count > 0 ? 'editor.find.place' : 'editor.find.none', { number: found.number, total: found.count })}
      </AppText>
      <IconButton
        variant="plain"
        icon={ChevronUp}
        label={t('editor.find.previous')}
        disabled={!canStep}
        onPress={() => stepBy(-1)}
      />
      <IconButton
        variant="plain"
        icon={ChevronDown}
        label={t('editor.find.next')}
        disabled={!canStep}
        onPress={() => stepBy(1)}
      />
      <IconButton variant="plain" icon={X} label={t('editor.find.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, paddingHorizontal: 12 } });
