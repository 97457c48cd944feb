import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GrowingInput, IconButton, Row, useInputStyles } from '../../../components/index.js';
import { makeStyles } from '../../../hooks/index.js';

/** The field under a chat. */
export function Composer({ value, onChange, disabled, onSend }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      <View style={[inputStyles.box, styles.field]}>
        <GrowingInput
          scrollEnabled
          label={t('journalAi.chat.message')}
          placeholder={t('journalAi.chat.placeholder')}
          value={value}
          onChange={onChange}
          style={styles.input}
        />
      </View>
      <IconButton
        variant="filled"
        icon={ArrowUp}
        label={t('journalAi.chat.send')}
        disabled={disabled}
        onPress={onSend}
        style={styles.send}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ largeText, sizes, type }) => ({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: { flex: 1, maxHeight: (largeText ? 3 : 5) * type.body.lineHeight + 24, overflow: 'hidden' },
  send: { width: sizes.control, height: sizes.control },
}));
