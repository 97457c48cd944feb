import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { DonutChart } from '../../../components/charts/index.js';
import { AppText, ListRow, RowGroup } from '../../../components/index.js';
import { useFormats, useLook } from '../../../hooks/index.js';
import { sortBy } from '../../../utils/collections.js';

const LOOKS = {
  writing: { icon: PenLine, hue: 'violet' },
  photos: { icon: Images, hue: 'orange' },
  memos: { icon: Mic, hue: 'rose' },
  pdfs: { icon: FileText, hue: 'blue' },
  receipts: { icon: ReceiptText, hue: 'teal' },
};

export function StorageChart({ used: { bytes, parts } }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const formats = useFormats();
  const slices = sortBy(parts, (part) => -part.bytes).map((part) => ({
    ...LOOKS[part.name],
    key: part.name,
    label: t(`settings.storage.parts.${part.name}`),
    value: part.bytes,
    text: part.bytes > 0 ? formats.fileSize(part.bytes) : t('common.none'),
    color: colors.fills[LOOKS[part.name].hue],
  }));
  return (
    <>
      <DonutChart label={t('settings.storage.title')} slices={slices}>
        <AppText variant="title" tabular centered>
          {formats.fileSize(bytes)}
        </AppText>
        <AppText variant="caption" tone="secondary" centered>
          {t('settings.storage.inAll')}
        </AppText>
      </DonutChart>
      <RowGroup note={t('settings.storage.note')}>
        {slices.map(({ key, icon, hue, label, text }) => (
          <ListRow key={key} icon={icon} color={colors.hues[hue]} title={label} value={text} />
        ))}
      </RowGroup>
    </>
  );
}
