import { useTranslation } from 'react-i18next';

import { AppText, Row, Tappable } from '../../../../components/index.js';
import { makeStyles, useDevice } from '../../../../hooks/index.js';
import { MOODS } from '../../model/index.js';
import { MoodFace } from '../MoodFace.jsx';

/** Five faces. A second tap on the chosen one takes the mood away. */
export function MoodPicker({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useDevice();

  function pick(mood) {
    haptics.tick();
    onChange(mood === value ? null : mood);
  }

  return (
    <Row wrap spread style={styles.picker}>
      <AppText aria-hidden variant="label" tone={value ? 'text' : 'secondary'} style={styles.words}>
        {value ? t(`journal.moods.${value}`) : t('journal.editor.mood')}
      </AppText>
      <Row role="radiogroup" aria-label={t('journal.editor.mood')} gap="none">
        {MOODS.map((mood) => (
          <Tappable
            key={mood}
            role="radio"
            aria-checked={mood === value}
            label={t(`journal.moods.${mood}`)}
            onPress={() => pick(mood)}
            style={styles.face}
          >
            <MoodFace mood={mood} size={mood === value ? 38 : 32} muted={mood !== value} />
          </Tappable>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  picker: {
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  words: { paddingLeft: 10 },
  face: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
}));
