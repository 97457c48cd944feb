import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SelectRow } from '../../../components/index.js';
import { useDevice } from '../../../hooks/index.js';
import { sortByName } from '../../../utils/collections.js';
import { useHolidayCountry, useHolidayData } from '../hooks/useHolidays.js';

export function HolidaySettings() {
  const { t } = useTranslation();
  const { region } = useDevice().locale;
  const [country, setCountry] = useHolidayCountry();
  const data = useHolidayData();

  const options = useMemo(() => {
    const all = Object.entries(data?.countries ?? {}).map(([value, { name }]) => ({ value, label: name }));
    const suggested = all.filter(({ value }) => value === region);
    return [
      ...suggested.map((option) => ({ ...option, detail: t('holidays.suggested') })),
      { value: null, label: t('common.none') },
      ...sortByName(all, ({ label }) => label).filter((option) => !suggested.includes(option)),
    ];
  }, [data, region, t]);

  return (
    <RowGroup title={t('holidays.title')} note={t('holidays.note')}>
      <SelectRow
        title={t('holidays.country')}
        icon={PartyPopper}
        options={options}
        value={data && !data.countries[country] ? null : country}
        disabled={!data}
        onChange={setCountry}
      />
    </RowGroup>
  );
}
