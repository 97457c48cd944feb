import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionButton,
  BlankSlate,
  Ghosts,
  IconButton,
  JobSheet,
  Loaded,
  Notice,
  Page,
  PageScroll,
  SearchField,
} from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { useErrorText, useScreens, useVault } from '../../../hooks/index.js';
import { warmSearch } from '../../../services/search/index.js';
import { SearchHits } from '../components/library/SearchHits.jsx';
import { Shelf } from '../components/library/Shelf.jsx';
import { useImport } from '../hooks/useImport.js';
import { useLibrary } from '../hooks/usePdfs.js';

export function PdfsScreen() {
  const { t } = useTranslation();
  const vault = useVault();
  const screens = useScreens();
  const errorText = useErrorText();
  const importing = useImport();
  const [query, setQuery] = useState('');

  function startImport() {
    setQuery('');
    importing.start();
  }

  const scan = () => screens.open('PdfScan');

  const notices = importing.refused.map((refusal, index) => (
    <Notice
      key={index}
      tone="danger"
      title={t('pdfs.import.refused', { name: refusal.name })}
      message={errorText(refusal.error)}
      actions={[{ label: t('pdfs.import.dismiss'), onPress: () => importing.dismiss(refusal) }]}
    />
  ));

  const blank = (
    <PageScroll>
      {notices}
      <BlankSlate
        icon={FileText}
        title={t('pdfs.empty.title')}
        message={t('pdfs.empty.message')}
        action={{ label: t('pdfs.empty.import'), icon: FilePlus, onPress: startImport }}
      >
        <ActionButton variant="plain" icon={ScanLine} label={t('pdfs.empty.scan')} onPress={scan} />
      </BlankSlate>
    </PageScroll>
  );

  const renderLibrary = (pdfs) => (
    <>
      <SearchField
        label={t('pdfs.search.label')}
        value={query}
        onChange={setQuery}
        onFocus={() => warmSearch(vault, 'pdfText')}
        style={styles.search}
      />
      {query.trim() ? <SearchHits query={query.trim()} pdfs={pdfs} /> : <Shelf pdfs={pdfs} notices={notices} />}
    </>
  );

  return (
    <Page
      title={t('common.tabs.pdfs')}
      actions={
        <>
          <IconButton icon={ScanLine} label={t('pdfs.scan.title')} onPress={scan} />
          <IconButton icon={FilePlus} label={t('pdfs.import.action')} onPress={startImport} />
        </>
      }
    >
      <Loaded query={useLibrary()} ghost={<Ghosts count={3} cardHeight={180} />}>
        {(pdfs) => (pdfs.length > 0 ? renderLibrary(pdfs) : blank)}
      </Loaded>
      <JobSheet job={importing.job} title={t('pdfs.import.working')} />
    </Page>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.md, marginVertical: space.sm } });
