import Calendar from 'lucide-react-native/icons/calendar';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import NotesIcon from 'lucide-react-native/icons/text-align-start';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CheckCircle, Field, Glyph, Panel } from '../../../../components/index.js';
import { CardLine } from './CardLine.jsx';
import { StepsField } from './StepsField.jsx';

/** What a person writes in an item: its title, notes and checklist. With `onTick`, it has a checkbox. */
export function ItemCard({ form, item, kind, onTick }) {
  const { t } = useTranslation();
  const mark = onTick ? (
    <CheckCircle label={t('common.done')} value={item.done} onChange={onTick} />
  ) : (
    <Glyph icon={kind === 'event' ? Calendar : CircleDashed} tone="accent" />
  );
  return (
    <Panel flush>
      <Field
        form={form}
        name="title"
        as={CardLine}
        isFirst
        mark={mark}
        variant="heading"
        label={t('planner.editor.title')}
        autoFocus={!item.title}
        returnKeyType="done"
        onSubmitEditing={Keyboard.dismiss}
      />
      <Field
        form={form}
        name="notes"
        as={CardLine}
        mark={<Glyph icon={NotesIcon} size={18} tone="faint" />}
        label={t('planner.editor.notes')}
      />
      <Field form={form} name="steps" as={StepsField} />
    </Panel>
  );
}
