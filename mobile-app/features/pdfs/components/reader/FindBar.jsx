import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, SearchField } from '../../../../components/index.js';
import { Pill } from './Pill.jsx';

/** The field for searching one PDF, with its next and previous. `finding` is from `useFinding`. */
export function FindBar({ finding: { text, setText, count, step } }) {
  const { t } = useTranslation();
  const [startedEmpty] = useState(text === '');
  return (
    <Row>
      <SearchField
        label={t('pdfs.find.label')}
        value={text}
        onChange={setText}
        onSubmitEditing={() => count > 1 && step(1)}
        blurOnSubmit={false}
        autoFocus={startedEmpty}
        style={styles.field}
      />
      <IconButton icon={ChevronUp} label={t('pdfs.find.previous')} disabled={count < 2} onPress={() => step(-1)} />
      <IconButton icon={ChevronDown} label={t('pdfs.find.next')} disabled={count < 2} onPress={() => step(1)} />
    </Row>
  );
}

/** Which match this is. `isPartial` while some pages' text is still to be read. */
export function FindCount({ finding: { query, index, count }, isPartial }) {
  const { t } = useTranslation();
  if (!query) return null;
  const nothing = t(isPartial ? 'pdfs.find.noneYet' : 'pdfs.find.none');
  return (
    <View role="status" style={styles.count}>
      <Pill text={count > 0 ? t('pdfs.find.position', { number: index + 1, total: count }) : nothing} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, minWidth: 0 }, count: { maxWidth: '100%', marginRight: 'auto' } });
