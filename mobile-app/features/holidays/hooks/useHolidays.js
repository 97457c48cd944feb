import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDevice, useSetting } from '../../../hooks/index.js';
import { createHolidayCalendar, holidayCountrySetting, noHolidays } from '../model/index.js';

export function useHolidayCountry() {
  const { locale } = useDevice();
  const [chosen, choose] = useSetting(holidayCountrySetting);
  return [chosen === undefined ? locale.region : chosen, choose];
}

/** Every country's holidays, or undefined until they have loaded. */
export const useHolidayData = ({ enabled = true } = {}) =>
  useQuery({
    queryKey: ['holidays'],
    queryFn: async () => (await import('../holidays.generated.json')).default,
    structuralSharing: false,
    gcTime: Infinity,
    enabled,
  }).data;

/** @returns {(day: string) => string[]} The names of a day's public holidays in the person's country. */
export function useHolidays() {
  const [country] = useHolidayCountry();
  const data = useHolidayData({ enabled: Boolean(country) });
  return useMemo(() => (data && country ? createHolidayCalendar(data, country) : noHolidays), [data, country]);
}
