import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { DayField, Labelled, SelectField, SideBySide, SwitchRow, TimeField } from '../../../../components/index.js';
import { useFormats } from '../../../../hooks/index.js';
import { sortBy } from '../../../../utils/collections.js';

const DURATIONS = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240];

const bindingTo = (values, onChange) => (name) => ({
  value: values[name],
  onChange: (value) => onChange({ [name]: value }),
});

export function TaskTimes({ values, onChange }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const bind = bindingTo(values, onChange);
  const durations = sortBy(new Set([...DURATIONS, values.durationMin].filter(Boolean)), Number);
  return (
    <>
      <DayField label={t('planner.editor.due')} optional {...bind('day')} />
      <SideBySide>
        <TimeField label={t('common.time')} optional {...bind('time')} />
        <SelectField
          label={t('planner.editor.duration')}
          icon={Hourglass}
          options={durations.map((value) => ({ value, label: formats.duration(value) }))}
          onClear={() => onChange({ durationMin: null })}
          {...bind('durationMin')}
        />
      </SideBySide>
    </>
  );
}

export function EventTimes({ values, error, onChange }) {
  const { t } = useTranslation();
  const bind = bindingTo(values, onChange);
  return (
    <>
      <SwitchRow bare label={t('planner.allDay')} {...bind('allDay')} />
      <SideBySide>
        <DayField label={t('planner.editor.starts')} {...bind('day')} />
        {!values.allDay && <TimeField label={t('planner.editor.startTime')} {...bind('time')} />}
      </SideBySide>
      <Labelled error={error}>
        <SideBySide>
          <DayField label={t('planner.editor.ends')} {...bind('endDay')} />
          {!values.allDay && <TimeField label={t('planner.editor.endTime')} {...bind('endTime')} />}
        </SideBySide>
      </Labelled>
    </>
  );
}
