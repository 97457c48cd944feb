import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SelectRow } from '../../../components/index.js';
import { useDevice } from '../../../hooks/index.js';
import { sortBy, sortByName } from '../../../utils/collections.js';
import { useHolidayCountry, useHolidayData } from '../hooks/useHolidays.js';

export function HolidaySettings() {
  const { t } = useTranslation();
  const { region } = useDevice().locale;
  const [country, setCountry] = useHolidayCountry();
  const data = useHolidayData();

  const options = useMemo(() => {
    const all = Object.entries(data?.countries ?? {}).map(([value, { name }]) => ({
      value,
      label: name,
      detail: value === region ? t('holidays.suggested') : undefined,
    }));
    const homeFirst = sortBy(
      sortByName(all, ({ label }) => label),
      ({ value }) => value.split('-')[0] !== region,
    );
    return [{ value: null, label: t('common.none') }, ...homeFirst];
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
