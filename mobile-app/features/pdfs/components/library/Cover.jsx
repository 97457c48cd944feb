import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';

import { Glyph } from '../../../../components/index.js';
import { useIsOnScreen } from '../../../../hooks/index.js';
import { Thumbnail } from '../../../photos/index.js';
import { usePdfTools } from '../../hooks/usePdfTools.js';
import { coverSubject } from '../../model/pages.js';
import { refreshCover } from '../../services/documents.js';
import { Paper } from '../Paper.jsx';
import { whenStill } from './stillness.js';

/** A PDF's first page. One that is missing or out of date is drawn when it first comes into view. */
export function Cover({ pdf, ...props }) {
  const tools = usePdfTools();
  const isOnScreen = useIsOnScreen();
  const subject = coverSubject(pdf);
  const cover = pdf.cover?.subject === subject ? pdf.cover : undefined;
  useQuery({
    queryKey: ['pdfs', 'cover', pdf.id, subject],
    queryFn: ({ signal }) => whenStill(() => !signal.aborted && refreshCover(tools, pdf.id, { signal })),
    enabled: isOnScreen && !cover,
    staleTime: 0,
    gcTime: 0,
  });
  return (
    <Paper size={cover} {...props}>
      {cover ? <Thumbnail mediaId={cover.mediaId} style={styles.picture} /> : <Glyph icon={FileText} tone="brand" />}
    </Paper>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: 0, backgroundColor: 'transparent' } });
