import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, IconButton, JobProgress, ListRow, Panel, Row } from '../../../../components/index.js';
import { useLook, useScreens } from '../../../../hooks/index.js';
import { Thumbnail } from '../../../photos/index.js';

export function ScanButtons({ scan }) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={[styles.buttons, !useLook().largeText && styles.besideLabel]}>
      <Chip icon={ScanLine} label={t('spending.receipt.scan')} onPress={scan.fromCamera} />
      <IconButton variant="plain" icon={ImagePlus} label={t('spending.receipt.choose')} onPress={scan.fromLibrary} />
    </Row>
  );
}

/** The attached `receipt`, or the progress of reading one. `scan` is from `useReceiptScan`. */
export function ReceiptCard({ scan, receipt }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const title = t('spending.receipt.title');

  if (scan.job.isRunning) {
    return (
      <Panel>
        <JobProgress job={scan.job} label={t('spending.receipt.reading')} />
      </Panel>
    );
  }
  if (!receipt) return null;
  return (
    <Panel flush>
      <Row gap="none" aria-live="polite" style={styles.card}>
        <ListRow
          leading={<Thumbnail mediaId={receipt} style={styles.picture} />}
          title={title}
          detail={scan.outcome ? t(`spending.receipt.found.${scan.outcome}`) : t('spending.receipt.kept')}
          trailing={null}
          onPress={() => screens.open('Picture', { media: receipt, title })}
          style={styles.opener}
        />
        <IconButton variant="plain" icon={X} label={t('spending.receipt.remove')} onPress={scan.remove} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, marginRight: -12 },
  besideLabel: { marginVertical: -8 },
  card: { paddingRight: 4 },
  opener: { flex: 1, paddingLeft: 12, paddingRight: 0, paddingVertical: 12 },
  picture: { width: 52, height: 64, borderRadius: 12 },
});
