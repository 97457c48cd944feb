import isEqual from 'fast-deep-equal';
import { lazy, memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLook } from '../../context/LookProvider.jsx';
import { LazyPart } from '../feedback/LazyPart.jsx';
import { InWebView } from '../webView/InWebView.jsx';

const EditorPage = lazy(() => import('./web/EditorPage.jsx'));

const SHORTEST = { minHeight: 132 };

/** Hands the page its props. A phone sends them all again on each render, so it renders only for a change. */
export const EditorHost = memo(function EditorHost({
  bridge,
  label,
  placeholder = '',
  placeholderLabels = {},
  linkTitles = null,
}) {
  const { t } = useTranslation();
  const { scheme, textScale } = useLook();
  const page = useRef(null);
  const words = {
    label,
    placeholder,
    placeholderLabels,
    drawing: t('editor.editDrawing'),
    deleted: t('editor.deletedNote'),
    emptyTask: t('editor.emptyTask'),
  };
  return (
    <LazyPart placeholder={<View style={SHORTEST} />}>
      <InWebView
        ref={page}
        page={EditorPage}
        growsWithText
        scheme={scheme}
        textScale={textScale}
        minHeight={SHORTEST.minHeight}
        words={words}
        linkTitles={linkTitles}
        loadDoc={async () => bridge.getDoc()}
        onStart={async () => bridge.connect(page.current)}
        onReport={async (report) => bridge.hear(report)}
      />
    </LazyPart>
  );
}, isEqual);
