import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText, BareInput, Labelled, useInputStyles } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';
import { MarkedWords } from './MarkedWords.jsx';

const MarkedInput = Platform.OS === 'web' ? InputOverMarks : InputWithMarks;

/** The field that is typed in. It grows with its text, and highlights the `spans` that were understood. */
export function SentenceField({ error, ...props }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Labelled error={error}>
      <View style={[inputStyles.box, isFocused && !error && inputStyles.focused, error && inputStyles.invalid]}>
        <MarkedInput
          label={t('quickAdd.field')}
          placeholder={t('quickAdd.field')}
          aria-invalid={Boolean(error)}
          autoFocus
          multiline
          enterKeyHint="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
      </View>
    </Labelled>
  );
}

function InputWithMarks({ text, spans, onSubmit, ...props }) {
  const styles = useStyles();
  return (
    <BareInput
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      scrollEnabled={false}
      style={[styles.wide, styles.words]}
      {...props}
    >
      <MarkedWords text={text} spans={spans} />
    </BareInput>
  );
}

/** A browser's text area takes no styled text, so the highlights are drawn under it on a clear copy. */
function InputOverMarks({ text, spans, onSubmit, ...props }) {
  const styles = useStyles();

  function submitOnReturn(event) {
    if (event.nativeEvent.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View style={styles.wide}>
      <AppText aria-hidden style={[styles.words, styles.copy]}>
        <MarkedWords text={text || props.placeholder} spans={spans} />
        {'\u2060'}
      </AppText>
      <BareInput value={text} onKeyPress={submitOnReturn} style={[styles.words, styles.overCopy]} {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  wide: { flex: 1 },
  words: { paddingTop: space.md, paddingBottom: space.md },
  copy: { color: 'transparent', userSelect: 'none' },
  overCopy: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
}));
