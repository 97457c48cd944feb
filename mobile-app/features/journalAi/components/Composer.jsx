import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row, TextField } from '../../../components/index.js';
import { useDiscardQuestion, useLeaveGuard } from '../../../hooks/index.js';

/** The field under a chat. It empties only once `onSend(text)` gives true. */
export function Composer({ disabled, onSend }) {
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
    <Row>
      <TextField
        hideLabel
        label={t('journalAi.chat.message')}
        placeholder={t('journalAi.chat.placeholder')}
        value={draft}
        onChange={setDraft}
        returnKeyType="send"
        blurOnSubmit={false}
        onSubmitEditing={send}
        style={styles.field}
      />
      <IconButton
        variant="filled"
        icon={ArrowUp}
        label={t('journalAi.chat.send')}
        disabled={!text || disabled}
        onPress={send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
