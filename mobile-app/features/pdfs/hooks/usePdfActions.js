import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction, useDialogs, useJob, useScreens } from '../../../hooks/index.js';
import { useMoveToTrash } from '../../trash/index.js';
import { renamePdf } from '../services/documents.js';
import { exportCopy, exportOriginal } from '../services/sharing.js';
import { usePdfTools } from './usePdfTools.js';

/** What the library, the viewer and the pages offer, each as a menu's action. Show `job` in a JobSheet. */
export function usePdfActions({ onDeleted } = {}) {
  const { t } = useTranslation();
  const tools = usePdfTools();
  const act = useAction();
  const job = useJob();
  const dialogs = useDialogs();
  const screens = useScreens();
  const trash = useMoveToTrash();

  async function send(pdf, prepare, pages) {
    const { ok, value: file } = await job.run((options) => prepare(tools, pdf.id, { ...options, pages }));
    if (ok) await act(() => tools.files.share(file).finally(file.release));
  }

  const share = (pdf) =>
    dialogs.menu({
      title: t('pdfs.share.title'),
      actions: [
        {
          label: t('pdfs.share.copy'),
          detail: t(pdf.password ? 'pdfs.share.copyUnprotected' : 'pdfs.share.copyDetail'),
          icon: PenLine,
          onPress: () => send(pdf, exportCopy),
        },
        {
          label: t('pdfs.share.original'),
          detail: t(pdf.password ? 'pdfs.share.originalProtected' : 'pdfs.share.originalDetail'),
          icon: FileText,
          onPress: () => send(pdf, exportOriginal),
        },
      ],
    });

  const rename = ({ id, title }) =>
    dialogs.askText({
      title: t('common.rename'),
      label: t('pdfs.title'),
      value: title,
      submit: (text) => renamePdf(tools.vault, id, text),
    });

  const remove = async ({ id }) => (await trash('pdf', id)).ok && onDeleted?.();

  const actionsFor = (pdf, page) => ({
    pages: {
      label: t('pdfs.pages.title'),
      icon: LayoutGrid,
      onPress: () => screens.open('PdfPages', { id: pdf.id, page }),
    },
    share: { label: t('pdfs.share.title'), icon: Share, onPress: () => share(pdf) },
    rename: { label: t('common.rename'), icon: Pencil, onPress: () => rename(pdf) },
    remove: { label: t('common.delete'), icon: Trash, danger: true, onPress: () => remove(pdf) },
  });

  return { actionsFor, sharePages: (pdf, pages) => send(pdf, exportCopy, pages), job };
}
