import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BareInput } from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';
import { LONGEST_TITLE } from '../../model/index.js';

/** A title that wraps onto more lines, though Return moves on to the text. */
export function TitleInput({ value, autoFocus, onChange, onNext }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      {/* An unseen twin gives the input its height, which a browser's would neither grow nor shrink to. */}
      <AppText aria-hidden variant="display" style={[styles.words, styles.twin]}>
        {`${value} `}
      </AppText>
      <BareInput
        variant="display"
        label={t('notes.title')}
        placeholder={t('notes.title')}
        value={value}
        onChange={(text) => onChange(text.replace(/\n/g, ' '))}
        maxLength={LONGEST_TITLE}
        autoFocus={autoFocus}
        multiline
        scrollEnabled={false}
        returnKeyType="next"
        submitBehavior="submit"
        // A browser knows only this older name for it.
        blurOnSubmit
        onSubmitEditing={onNext}
        style={[styles.words, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { marginHorizontal: space.xs, marginTop: space.xs },
  words: { paddingTop: 6, paddingBottom: space.xs },
  twin: { opacity: 0 },
  input: { position: 'absolute', inset: 0, height: '100%', overflow: 'hidden', textAlignVertical: 'top' },
}));
