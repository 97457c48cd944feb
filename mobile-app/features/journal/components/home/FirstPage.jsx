import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, BlankSlate, Column, PageScroll } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useScreens } from '../../../../hooks/index.js';
import { OtherStarts } from './OtherStarts.jsx';

/** The tab before anything is written. */
export function FirstPage() {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <PageScroll>
      <BlankSlate
        icon={BookOpen}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
        action={{ label: t('journal.empty.action'), onPress: () => screens.open('EntryEditor') }}
      >
        <Column gap="sm" style={styles.others}>
          <OtherStarts />
          <ActionButton
            variant="plain"
            compact
            icon={Download}
            label={t('journalTransfer.import.title')}
            onPress={() => screens.open('DayOneImport')}
          />
        </Column>
      </BlankSlate>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  others: { alignSelf: 'stretch', marginTop: space.md, marginHorizontal: -space.md },
});
