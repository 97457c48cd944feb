import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CheckCircle, Glyph, IconButton } from '../../../../components/index.js';
import { withStepText } from '../../model/steps.js';
import { CardLine } from './CardLine.jsx';

/** A checklist. Its last line is always blank, and becomes a step once it is typed in. */
export function StepsField({ value: steps, onChange }) {
  const inputs = useRef([]);

  // Keyed by position, so that the blank line keeps the caret as it becomes a step.
  return [...steps, null].map((step, index) => (
    <StepLine
      key={index}
      ref={(input) => void (inputs.current[index] = input)}
      step={step}
      number={index + 1}
      onChange={(text) => onChange(withStepText(steps, index, text))}
      onTick={(done) => onChange(steps.map((each, place) => (place === index ? { ...each, done } : each)))}
      onRemove={() => onChange(steps.filter((_, place) => place !== index))}
      onSubmitEditing={() => (step ? inputs.current[index + 1].focus() : Keyboard.dismiss())}
    />
  ));
}

function StepLine({ step, number, onTick, onRemove, ...props }) {
  const { t } = useTranslation();
  const input = { returnKeyType: 'next', submitBehavior: 'submit', ...props };
  if (!step) {
    const mark = <Glyph icon={number === 1 ? ListChecks : Plus} size={18} tone="faint" />;
    return <CardLine label={t('planner.steps.add')} value="" mark={mark} {...input} />;
  }
  const label = t('planner.steps.numbered', { number });
  const name = step.text.trim() || label;
  return (
    <CardLine
      label={label}
      value={step.text}
      mark={<CheckCircle label={name} value={step.done} onChange={onTick} />}
      button={<IconButton variant="plain" icon={X} label={t('common.removeNamed', { name })} onPress={onRemove} />}
      {...input}
    />
  );
}
