import BookX from 'lucide-react-native/icons/book-x';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph, HeroMessage, ListRow, Notice, RowGroup } from '../../../components/index.js';
import { useErrorText, useFormats, useLook } from '../../../hooks/index.js';
import { groupBy } from '../../../utils/collections.js';

const ICONS = {
  video: Video,
  pdfAttachment: FileText,
  missing: CloudOff,
  unreadable: FileX,
  undated: CalendarOff,
  journal: BookX,
};
const FIRST_NAMED = 4;

export function ImportReport({ report: { entries, photos, memos, alreadyHere, leftBehind, span, stoppedBy } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const formats = useFormats();

  const isAllOld = entries === 0 && alreadyHere > 0 && !stoppedBy;
  const dayText = (day) => formats.day(day, 'shortWithYear');
  const sentences = [
    span?.from < span?.to && t('journalTransfer.report.span', { from: dayText(span.from), to: dayText(span.to) }),
    alreadyHere > 0 && t('journalTransfer.report.alreadyHere', { count: alreadyHere }),
    stoppedBy && t('journalTransfer.report.stopped'),
  ];

  return (
    <>
      <HeroMessage
        icon={stoppedBy ? CirclePause : CircleCheck}
        title={
          isAllOld ? t('journalTransfer.report.nothingNew') : t('journalTransfer.report.entries', { count: entries })
        }
        message={sentences.filter(Boolean).join(' ')}
      />
      {stoppedBy?.messageKey && <Notice tone="danger" message={errorText(stoppedBy)} />}
      {photos + memos > 0 && (
        <RowGroup title={t('journalTransfer.report.brought')}>
          {photos > 0 && <ListRow icon={Images} title={t('photos.count', { count: photos })} />}
          {memos > 0 && <ListRow icon={Mic} title={t('journal.memoCount', { count: memos })} />}
        </RowGroup>
      )}
      {leftBehind.length > 0 && (
        <RowGroup title={t('journalTransfer.report.notBrought')} note={t('journalTransfer.report.keepExport')}>
          {[...groupBy(leftBehind, ({ reason }) => reason)].map(([reason, items]) => (
            <LeftBehindRow key={reason} reason={reason} items={items} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function LeftBehindRow({ reason, items }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { colors } = useLook();
  const names = [
    ...new Set(items.flatMap(({ day, name }) => (day ? formats.day(day, 'shortWithYear') : (name ?? [])))),
  ];
  const [named, setNamed] = useState(FIRST_NAMED);
  const more = names.length - named;
  const where = [
    ...names.slice(0, named),
    ...(more > 0 ? [t('journalTransfer.report.more', { count: more })] : []),
  ].join(' · ');
  return (
    <ListRow
      icon={ICONS[reason]}
      color={colors.warning}
      {...(more > 0 && { trailing: <Glyph icon={ChevronDown} />, onPress: () => setNamed(names.length) })}
      title={t(`journalTransfer.leftBehind.${reason}.count`, { count: items.length })}
      detail={`${t(`journalTransfer.leftBehind.${reason}.why`)}\n${where}`.trim()}
    />
  );
}
