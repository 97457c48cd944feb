import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { IconButton, Page } from '../../../../components/index.js';
import { useFormats, useLook, useToday } from '../../../../hooks/index.js';
import { daysBetween } from '../../../../utils/dates/index.js';
import { useEditorMenu } from '../../hooks/useEditorMenu.js';

/** The editor's frame: the day, whether all is saved, the star and the menu. */
export function EntryPage({ writing, onFind, children }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { largeText } = useLook();
  const today = useToday();
  const openMenu = useEditorMenu(writing, onFind);
  const { entry, change, hasFailed, isStored, wordCount } = writing;
  const { day, starred } = entry;

  const title = Math.abs(daysBetween(day, today)) <= 1 ? formats.relativeDay(day, today) : formats.day(day, 'short');
  const saved = t('journal.editor.saved', { count: largeText ? 0 : wordCount });
  const state = isStored ? saved : t('journal.new');

  const actions = (
    <>
      <IconButton
        icon={Star}
        label={t('journal.star')}
        active={starred}
        iconFilled={starred}
        onPress={() => change({ starred: !starred })}
      />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
    </>
  );
  return (
    <Page title={title} subtitle={hasFailed ? t('common.notSavedYet') : state} actions={actions}>
      {children}
    </Page>
  );
}
