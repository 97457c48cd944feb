import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GrowingInput, IconButton, Row, useInputStyles } from '../../../components/index.js';
import { makeStyles, useDiscardQuestion, useLeaveGuard } from '../../../hooks/index.js';

/** The field under a chat. It empties only once `onSend(text)` gives true. */
export function Composer({ disabled, onSend }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const [draft, setDraft] = useState('');
  const isSending = useRef(false);
  const text = draft.trim();
  useLeaveGuard(() => !text || askToDiscard());

  async function send() {
    if (!text || disabled || isSending.current) return;
    isSending.current = true;
    if (await onSend(text)) setDraft((latest) => latest.replace(draft, ''));
    isSending.current = false;
  }

  return (
    <Row style={styles.row}>
      <View style={[inputStyles.box, styles.field]}>
        <GrowingInput
          scrollEnabled
          label={t('journalAi.chat.message')}
          placeholder={t('journalAi.chat.placeholder')}
          value={draft}
          onChange={setDraft}
          style={styles.input}
        />
      </View>
      <IconButton
        variant="filled"
        icon={ArrowUp}
        label={t('journalAi.chat.send')}
        disabled={!text || disabled}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: { flex: 1, maxHeight: 134, overflow: 'hidden' },
  send: { width: sizes.control, height: sizes.control },
}));
