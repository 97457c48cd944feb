import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  CheckCircle,
  Glyph,
  GrowingInput,
  IconButton,
  Labelled,
  useInputStyles,
} from '../../../../components/index.js';
import { makeStyles } from '../../../../hooks/index.js';
import { withStepText } from '../../model/steps.js';

/** A checklist. Its last line is always blank, and becomes a step once it is typed in. */
export function StepsField({ value: steps, onChange }) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const inputs = useRef([]);

  const propsAt = (index) => ({
    ref(input) {
      inputs.current[index] = input;
    },
    onType: (text) => onChange(withStepText(steps, index, text)),
    onTick: (done) => onChange(steps.map((step, place) => (place === index ? { ...step, done } : step))),
    onRemove: () => onChange(steps.filter((step, place) => place !== index)),
    onReturn: () => (index < steps.length ? inputs.current[index + 1].focus() : Keyboard.dismiss()),
  });

  return (
    <Labelled label={t('planner.steps.label')}>
      <View style={[inputStyles.box, styles.box]}>
        {/* Keyed by position, so that the blank line keeps the caret as it becomes a step. */}
        {[...steps, null].map((step, index) => (
          <StepLine key={index} step={step} number={index + 1} {...propsAt(index)} />
        ))}
      </View>
    </Labelled>
  );
}

function StepLine({ ref, step, number, onType, onTick, onRemove, onReturn }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = step ? t('planner.steps.numbered', { number }) : t('planner.steps.add');
  const name = step?.text.trim() || label;
  return (
    <View style={[styles.line, number > 1 && styles.divided]}>
      <View style={styles.mark}>
        {step ? (
          <CheckCircle label={name} value={step.done} onChange={onTick} />
        ) : (
          <Glyph icon={Plus} size={18} tone="faint" />
        )}
      </View>
      <GrowingInput
        ref={ref}
        label={label}
        placeholder={label}
        value={step?.text ?? ''}
        onChange={onType}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onReturn}
        style={styles.words}
      />
      {step && <IconButton variant="plain" icon={X} label={t('common.removeNamed', { name })} onPress={onRemove} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  box: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingHorizontal: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  mark: { width: sizes.touch, alignItems: 'center' },
  words: { flex: 1 },
}));
