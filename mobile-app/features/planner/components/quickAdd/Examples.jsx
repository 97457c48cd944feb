import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Glyph, Row, Tappable } from '../../../../components/index.js';
import { motion } from '../../../../constants/motion.js';
import { makeStyles, useDevice, useToday } from '../../../../hooks/index.js';
import { dayNumber } from '../../../../utils/dates/index.js';
import { parseQuickAdd } from '../../model/quickAdd/index.js';
import { warmRules } from '../../model/quickAdd/warmRules.js';
import { MarkedWords } from './MarkedWords.jsx';
import { PreviewWell } from './PreviewWell.jsx';

const PAIRS = [
  ['lunch', 'plants'],
  ['yoga', 'rent'],
  ['stretch', 'club'],
];

/** Compiles the rules once the sheet has opened, while the person is thinking of what to type. */
function useWarmRules() {
  const [isWarm, setIsWarm] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => warmRules().then(() => setIsWarm(true)), motion.openMs);
    return () => clearTimeout(timer);
  }, []);
  return isWarm;
}

/** Two sentences to learn from, different each day, where the preview will be. */
export function Examples({ onTry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useDevice();
  const names = PAIRS[dayNumber(useToday()) % PAIRS.length];
  const isWarm = useWarmRules();
  const examples = useMemo(
    () =>
      names
        .map((name) => t(`quickAdd.examples.${name}`))
        .map((text) => ({ text, spans: isWarm ? parseQuickAdd(text, { now: clock.now() }).spans : [] })),
    [names, isWarm, clock, t],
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
