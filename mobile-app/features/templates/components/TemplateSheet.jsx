import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DocPreview } from '../../../components/editor/index.js';
import { ActionButton, AppText, IconButton, Loaded, Sheet, Tappable } from '../../../components/index.js';
import { makeStyles, useFormats, useLook, useScreens, useVaultQuery } from '../../../hooks/index.js';
import { mapNodes } from '../../../utils/richText/index.js';
import { useTemplatesQuery } from '../hooks/useTemplates.js';
import { fillPlaceholders } from '../model/index.js';
import { loadPlaceholderValues } from '../services/index.js';
import { NoTemplates } from './NoTemplates.jsx';
import { TemplateIcon } from './TemplateIcon.jsx';

/**
 * Picks a template, showing each just as it would read in this entry.
 * @param {{ facts: import('../services/values.js').EntryFacts, onPick: (template) => void }} props
 */
export function TemplateSheet({ open, onClose, facts, onPick }) {
  const { t } = useTranslation();
  const screens = useScreens();
  const closeAnd = (next) => (value) => {
    onClose();
    next(value);
  };
  const manage = closeAnd(() => screens.open('Templates'));
  return (
    <Sheet
      full
      open={open}
      title={t('templates.title')}
      onClose={onClose}
      actions={<IconButton variant="plain" icon={Settings2} label={t('templates.manage')} onPress={manage} />}
    >
      <TemplateChooser
        facts={facts}
        onPick={closeAnd(onPick)}
        onCreate={closeAnd(() => screens.open('TemplateEditor'))}
      />
    </Sheet>
  );
}

function TemplateChooser({ facts, onPick, onCreate }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(null);
  return (
    <Loaded query={useTemplatesQuery()}>
      {(templates) => {
        const chosen = templates.find(({ id }) => id === chosenId) ?? templates[0];
        if (!chosen) return <NoTemplates onCreate={onCreate} />;
        return (
          <>
            <ScrollView
              horizontal
              role="radiogroup"
              aria-label={t('templates.title')}
              showsHorizontalScrollIndicator={false}
              style={styles.shelf}
              contentContainerStyle={styles.tiles}
            >
              {templates.map((template) => (
                <TemplateTile
                  key={template.id}
                  template={template}
                  isChosen={template === chosen}
                  onPress={() => setChosenId(template.id)}
                />
              ))}
            </ScrollView>
            <FilledPreview key={chosen.id} template={chosen} facts={facts} />
            <ActionButton label={t('templates.use')} onPress={() => onPick(chosen)} />
          </>
        );
      }}
    </Loaded>
  );
}

function TemplateTile({ template, isChosen, onPress }) {
  const styles = useStyles();
  const { largeText } = useLook();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={template.name}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      {!largeText && <TemplateIcon name={template.icon} size={40} />}
      <AppText variant="badge" tone={isChosen ? 'accent' : 'secondary'} centered numberOfLines={2}>
        {template.name}
      </AppText>
    </Tappable>
  );
}

const RULED_LINE = [{ type: 'paragraph', content: [{ type: 'text', text: '\u00a0' }] }, { type: 'horizontalRule' }];

/** Shows where the answers go, as a printed journal would. */
const withRuledLines = (doc) =>
  mapNodes(doc, (node) => (node.type === 'paragraph' && !node.content ? RULED_LINE : node));

function FilledPreview({ template, facts }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useVaultQuery(['templates', 'values', facts], (vault) =>
    loadPlaceholderValues(vault, facts, { t, formats }),
  );
  return (
    <ScrollView
      role="group"
      aria-label={t('templates.preview', { name: template.name })}
      tabIndex={0}
      style={styles.paper}
      contentContainerStyle={styles.margins}
    >
      <Loaded query={query}>
        {(values) => <DocPreview doc={withRuledLines(fillPlaceholders(template.body, values))} />}
      </Loaded>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, largeText, radius, space, textScale }) => ({
  shelf: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  tiles: { gap: space.sm, paddingHorizontal: space.lg },
  tile: {
    width: 76 * textScale,
    alignItems: 'center',
    justifyContent: largeText ? 'center' : 'flex-start',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.tint },
  paper: {
    flex: 1,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  margins: { padding: space.md + space.xs },
}));
