import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { makeStyles } from '../../../context/LookProvider.jsx';
import { soundStrokes } from '../../../utils/ink/index.js';
import { AppText } from '../../basics/AppText.jsx';
import { Glyph } from '../../basics/Glyph.jsx';
import { Column } from '../../basics/Stack.jsx';
import { InkPicture } from '../../ink/index.js';
import { PlaceholderLabels, PreviewLine } from './PreviewLine.jsx';

const HEADINGS = { 1: 'title', 2: 'heading', 3: 'strong' };

/** A document to read and not to edit. It is drawn natively, so a list may hold many. */
export function DocPreview({ doc, placeholderLabels }) {
  return (
    <PlaceholderLabels value={placeholderLabels}>
      <Blocks node={doc} />
    </PlaceholderLabels>
  );
}

function Blocks({ node, ...props }) {
  return (
    <Column gap="sm" {...props}>
      {node.content?.map((block, index) => (
        <Block key={index} node={block} />
      ))}
    </Column>
  );
}

function Block({ node }) {
  const styles = useStyles();
  const { t } = useTranslation();
  switch (node.type) {
    case 'paragraph':
      return <PreviewLine node={node} />;
    case 'heading':
      return <PreviewLine node={node} variant={HEADINGS[node.attrs?.level]} />;
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return node.content?.map((item, index) => <Item key={index} list={node} item={item} index={index} />);
    case 'blockquote':
      return <Blocks node={node} style={styles.quote} />;
    case 'horizontalRule':
      return <View style={styles.rule} />;
    case 'codeBlock':
      return <PreviewLine node={node} variant="small" isCode style={[styles.frame, styles.code]} />;
    case 'table':
      return <Table node={node} />;
    case 'ink':
      return (
        <View style={styles.frame}>
          <InkPicture strokes={soundStrokes(node.attrs?.strokes)} label={t('editor.drawing')} />
        </View>
      );
    default:
      return <Blocks node={node} />;
  }
}

function Item({ list, item, index }) {
  const styles = useStyles();
  const isTicked = item.attrs?.checked;
  return (
    <View style={styles.line}>
      <View style={styles.marker}>
        {list.type === 'taskList' ? (
          <Glyph icon={isTicked ? CircleCheck : Circle} tone={isTicked ? 'accent' : 'secondary'} />
        ) : (
          <AppText variant="strong" tone="accent" tabular>
            {list.type === 'orderedList' ? `${(list.attrs?.start ?? 1) + index}.` : '•'}
          </AppText>
        )}
      </View>
      <Blocks node={item} grow />
    </View>
  );
}

function Table({ node }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.table}>
      {node.content?.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.line, rowIndex > 0 && styles.rule]}>
          {row.content?.map((cell, index) => (
            <Blocks key={index} node={cell} style={[styles.cell, cell.type === 'tableHeader' && styles.header]} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, space, textScale, type }) => ({
  line: { flexDirection: 'row' },
  marker: {
    minWidth: 20,
    height: type.body.lineHeight,
    marginRight: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quote: { paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.tintStrong },
  rule: { borderTopWidth: 1, borderColor: colors.border },
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  code: { padding: 12 },
  table: { flexGrow: 1, flexDirection: 'column' },
  cell: { flexGrow: 1, width: 120 * textScale, padding: 10 },
  header: { backgroundColor: colors.tint },
}));
