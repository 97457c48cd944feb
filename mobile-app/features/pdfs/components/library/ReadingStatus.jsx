import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconDisc, Notice, Panel, ProgressTrack, Row } from '../../../../components/index.js';
import { useAction, useLook, useVault } from '../../../../hooks/index.js';
import { sumBy } from '../../../../utils/collections.js';
import { useReadings } from '../../hooks/usePdfs.js';
import { retryFailedPages } from '../../services/texts.js';

/** The progress of reading pages' text, and then word of any that would not read. */
export function ReadingStatus() {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const vault = useVault();
  const act = useAction();
  const readings = useReadings();
  const unfinished = readings.filter(({ left }) => left > 0);
  const failures = sumBy(readings, ({ failed }) => failed.length);

  if (unfinished.length === 0) {
    const retry = { label: t('common.tryAgain'), onPress: () => act(() => retryFailedPages(vault)) };
    return (
      failures > 0 && (
        <Notice tone="warning" message={t('pdfs.reading.failed', { count: failures })} actions={[retry]} />
      )
    );
  }

  const done = sumBy(unfinished, (reading) => reading.done);
  const total = done + sumBy(unfinished, ({ left }) => left);
  return (
    <Panel>
      <Row gap="md">
        {!largeText && <IconDisc icon={ScanText} />}
        <Column gap="sm" grow>
          <Row wrap spread gap="xs">
            <AppText variant="label">{t('pdfs.reading.title')}</AppText>
            <AppText variant="caption" tone="secondary" tabular>
              {t('pdfs.reading.progress', { done, count: total })}
            </AppText>
          </Row>
          <ProgressTrack fraction={done / total} label={t('pdfs.reading.title')} />
        </Column>
      </Row>
    </Panel>
  );
}
