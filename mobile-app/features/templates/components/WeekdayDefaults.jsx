import { useTranslation } from 'react-i18next';

import { RowGroup, SelectRow } from '../../../components/index.js';
import { useDevice, useFormats, useSetting } from '../../../hooks/index.js';
import { range } from '../../../utils/collections.js';
import { weekdayTemplatesSetting } from '../services/index.js';

export function WeekdayDefaults({ templates }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { firstWeekday } = useDevice().locale;
  const [defaults, setDefaults] = useSetting(weekdayTemplatesSetting);
  const options = [
    { value: null, label: t('templates.weekdays.blank') },
    ...templates.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <RowGroup title={t('templates.weekdays.title')} note={t('templates.weekdays.note')}>
      {range(7)
        .map((index) => (firstWeekday + index) % 7)
        .map((weekday) => (
          <SelectRow
            key={weekday}
            title={formats.weekday(weekday)}
            options={options}
            value={templates.find(({ id }) => id === defaults[weekday])?.id}
            onChange={(id) => setDefaults({ ...defaults, [weekday]: id })}
          />
        ))}
    </RowGroup>
  );
}
