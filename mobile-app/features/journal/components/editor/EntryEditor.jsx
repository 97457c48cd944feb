import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Mic from 'lucide-react-native/icons/mic';
import Star from 'lucide-react-native/icons/star';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RichTextEditor } from '../../../../components/editor/index.js';
import { ChipRow, Column, IconButton, Page } from '../../../../components/index.js';
import { space } from '../../../../constants/theme.js';
import { useFormats, useToday } from '../../../../hooks/index.js';
import { daysBetween, weekdayOf } from '../../../../utils/dates/index.js';
import { EntryMemos, useMemoRecorder } from '../../../memos/index.js';
import { EntryPhotos, usePhotoAdder } from '../../../photos/index.js';
import { TemplateSheet } from '../../../templates/index.js';
import { useEditorMenu } from '../../hooks/useEditorMenu.js';
import { useEntryDraft } from '../../hooks/useEntryDraft.js';
import { useEntryTemplate } from '../../hooks/useEntryTemplate.js';
import { MomentChips } from './MomentChips.jsx';
import { MoodPicker } from './MoodPicker.jsx';
import { PageTurner } from './PageTurner.jsx';
import { PlaceChip } from './PlaceChip.jsx';
import { TagChips } from './TagChips.jsx';

/** @param {{ opened: Awaited<ReturnType<import('../../services/draft.js').openEntry>> }} props */
export function EntryEditor({ opened }) {
  const { t } = useTranslation();
  const editor = useRef(null);
  const writing = useEntryDraft(opened, editor);
  const { entry, change } = writing;
  const template = useEntryTemplate(writing, editor, opened.template);
  const photos = usePhotoAdder(entry);
  const memo = useMemoRecorder(entry);
  const openMenu = useEditorMenu(writing);
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);

  const actions = (
    <>
      <IconButton
        icon={Star}
        label={t('journal.star')}
        active={entry.starred}
        iconFilled={entry.starred}
        onPress={() => change({ starred: !entry.starred })}
      />
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
    </>
  );
  const tools = [
    { key: 'photos', icon: ImagePlus, label: t('journal.editor.addPhotos'), onPress: photos.add },
    { key: 'memo', icon: Mic, label: t('journal.editor.record'), onPress: memo.start },
    {
      key: 'template',
      icon: LayoutTemplate,
      label: t('journal.editor.useTemplate'),
      onPress: () => setIsPickingTemplate(true),
    },
  ];
  const header = (
    <Column gap="sm">
      <ChipRow>
        <MomentChips entry={entry} onChange={change} />
        <PlaceChip value={entry.placeId} onChange={(placeId) => change({ placeId })} />
      </ChipRow>
      <MoodPicker value={entry.mood} onChange={(mood) => change({ mood })} />
      <EntryPhotos adder={photos} entry={entry} onUseMoment={change} onUsePlace={(placeId) => change({ placeId })} />
    </Column>
  );
  const footer = (
    <Column style={styles.footer}>
      <EntryMemos recorder={memo} entry={entry} />
      <ChipRow>
        <TagChips value={entry.tagIds} onChange={(tagIds) => change({ tagIds })} />
      </ChipRow>
      {!opened.isNew && <PageTurner entry={opened.entry} />}
    </Column>
  );

  return (
    <Page {...useTitles(writing)} actions={actions}>
      <RichTextEditor
        ref={editor}
        initialDoc={opened.entry.body}
        autoFocus={opened.isNew}
        label={t('journal.editor.text')}
        placeholder={t(`journal.questions.${weekdayOf(opened.entry.day)}`)}
        onChange={writing.changeBody}
        {...{ tools, header, footer }}
      />
      <TemplateSheet
        open={isPickingTemplate}
        onClose={() => setIsPickingTemplate(false)}
        facts={template.facts}
        onPick={template.apply}
      />
    </Page>
  );
}

function useTitles({ entry: { day }, status, wordCount, isStored }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const isNear = Math.abs(daysBetween(day, today)) <= 1;
  const title = isNear ? formats.relativeDay(day, today) : formats.weekday(weekdayOf(day));
  if (status === 'failed') return { title, subtitle: t('journal.editor.notSaved') };
  // It tells of the last save and not of each one under way, which would blink at the writer.
  return { title, subtitle: isStored ? t('journal.editor.saved', { count: wordCount }) : t('journal.new') };
}

const styles = StyleSheet.create({ footer: { gap: space.sm + space.xs } });
