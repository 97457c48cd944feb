import { useTranslation } from 'react-i18next';

/** What a screen reader hears in place of a picture. A part is `{ label, spokenLabel?, text }`. */
export function useChartWords() {
  const { t } = useTranslation();
  const part = ({ label, spokenLabel = label, text }) => t('common.labelledValue', { label: spokenLabel, value: text });
  return { part, whole: (label, parts) => t('charts.inWords', { label, parts: parts.map(part).join('; ') }) };
}
