import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Glyph, Row, Tappable } from '../../../../components/index.js';
import { motion } from '../../../../constants/motion.js';
import { makeStyles, useDevice, useToday } from '../../../../hooks/index.js';
import { dayNumber } from '../../../../utils/dates/index.js';
import { parseQuickAdd } from '../../model/quickAdd/index.js';
import { MarkedWords } from './MarkedWords.jsx';
import { PreviewWell } from './PreviewWell.jsx';

const PAIRS = [
  ['lunch', 'plants'],
  ['yoga', 'rent'],
  ['stretch', 'club'],
];

/** The first parse compiles the rules, which must not hold up the sheet as it opens. */
function useHasOpened() {
  const [hasOpened, setHasOpened] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasOpened(true), motion.openMs);
    return () => clearTimeout(timer);
  }, []);
  return hasOpened;
}

/** Two sentences to learn from, different each day, where the preview will be. */
export function Examples({ onTry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useDevice();
  const names = PAIRS[dayNumber(useToday()) % PAIRS.length];
  const hasOpened = useHasOpened();
  const examples = useMemo(
    () =>
      names
        .map((name) => t(`quickAdd.examples.${name}`))
        .map((text) => ({ text, spans: hasOpened ? parseQuickAdd(text, { now: clock.now() }).spans : [] })),
    [names, hasOpened, clock, t],
  );
  return (
    <PreviewWell label={t('quickAdd.hint')}>
      <Row style={styles.line}>
        <Glyph icon={Sparkles} size={18} tone="accent" />
        <AppText variant="label" tone="accent">
          {t('quickAdd.hint')}
        </AppText>
      </Row>
      {examples.map((example) => (
        <Tappable key={example.text} wide onPress={() => onTry(example.text)} style={[styles.line, styles.example]}>
          <AppText variant="small">
            <MarkedWords {...example} />
          </AppText>
        </Tappable>
      ))}
    </PreviewWell>
  );
}

const useStyles = makeStyles(({ sizes, space }) => ({
  line: { minHeight: sizes.touch, paddingHorizontal: space.sm },
  example: { justifyContent: 'center', paddingVertical: 2 },
}));
