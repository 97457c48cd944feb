import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '../../../../components/editor/index.js';
import { useLatest } from '../../../../hooks/index.js';
import { AiReviewSheet } from '../../../ai/index.js';
import { useEntryAi } from '../../../journalAi/index.js';
import { useMemoRecorder } from '../../../memos/index.js';
import { usePhotoAdder } from '../../../photos/index.js';
import { entryOwner } from '../../../photos/model/index.js';
import { useSurroundings } from '../../../surroundings/index.js';
import { TemplateSheet } from '../../../templates/index.js';
import { useEntryDraft } from '../../hooks/useEntryDraft.js';
import { useEntryTemplate } from '../../hooks/useEntryTemplate.js';
import { useOutsideEdits } from '../../hooks/useOutsideEdits.js';
import { questionOf, seedOf } from '../../model/index.js';
import { AboveText } from './AboveText.jsx';
import { BelowText } from './BelowText.jsx';
import { EntryPage } from './EntryPage.jsx';
import { PageTurner } from './PageTurner.jsx';

/** Edits what `openEntry` gave. */
export function EntryEditor({ opened, sought, firstTool, isJustMade = false, onNewer }) {
  const { t } = useTranslation();
  const editor = useRef(null);
  const writing = useEntryDraft(opened, editor);
  const { entry, change, isStored } = writing;
  const memoRecorder = useMemoRecorder(seedOf(entry));
  const isBegun = isStored || memoRecorder.hasStarted;
  const { awaitedSpot, needsLocation } = useSurroundings(entry, change, { isNew: opened.isNew || isJustMade, isBegun });
  const template = useEntryTemplate(writing, editor, { startingTemplate: opened.template, awaitedSpot });
  const photoAdder = usePhotoAdder(entryOwner(entry.id), seedOf(entry));
  const companion = useEntryAi(editor);
  const [picking, setPicking] = useState(null);
  useOutsideEdits(writing.draft, editor, onNewer);

  const tools = [
    { key: 'photos', icon: ImagePlus, label: t('photos.add.title'), onPress: photoAdder.add },
    { key: 'memo', icon: Mic, label: t('journal.editor.record'), onPress: memoRecorder.start },
    {
      key: 'template',
      icon: LayoutTemplate,
      label: t('journal.editor.useTemplate'),
      onPress: () => setPicking({ hasCursor: editor.current.isFocused() }),
    },
    { key: 'companion', icon: Sparkles, label: t('journalAi.title'), onPress: companion.openMenu },
  ];
  const pressFirstTool = useLatest(() => tools.find(({ key }) => key === firstTool)?.onPress());
  useEffect(() => void pressFirstTool(), [pressFirstTool]);

  return (
    <EntryPage writing={writing} onFind={() => editor.current.find()}>
      <RichTextEditor
        ref={editor}
        initialDoc={opened.entry.body}
        autoFocus={opened.isNew && !firstTool}
        sought={sought}
        label={t('journal.editor.text')}
        placeholder={questionOf(opened.entry.day, t)}
        onChange={writing.changeBody}
        tools={tools}
        header={<AboveText entry={entry} photoAdder={photoAdder} onChange={change} />}
        footer={
          <BelowText
            entry={entry}
            needsLocation={needsLocation}
            onChange={change}
            onAskMore={writing.wordCount > 0 && companion.askMore}
          >
            {!opened.isNew && <PageTurner entry={opened.entry} />}
          </BelowText>
        }
      />
      <TemplateSheet
        open={picking !== null}
        onClose={() => setPicking(null)}
        facts={template.facts}
        onPick={(chosen) => template.apply(chosen, picking)}
      />
      <AiReviewSheet ai={companion.ai} />
    </EntryPage>
  );
}
