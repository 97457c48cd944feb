import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RichTextEditor } from '../../../components/editor/index.js';
import {
  ActionButton,
  AppText,
  Chip,
  ChipRow,
  Column,
  Field,
  LoadedPage,
  Page,
  Row,
  TextField,
} from '../../../components/index.js';
import {
  makeStyles,
  useCheckedForm,
  useDiscardQuestion,
  useLeaveGuard,
  useScreens,
  useSubmit,
  useVault,
  useVaultSnapshot,
} from '../../../hooks/index.js';
import { AppError } from '../../../utils/errors.js';
import { EMPTY_DOC, isBlankDoc } from '../../../utils/richText/index.js';
import { TemplateIconField } from '../components/TemplateIconField.jsx';
import { usePlaceholderLabels } from '../hooks/useTemplates.js';
import { templateDetailsSchema, USUAL_ICON } from '../model/index.js';
import { loadTemplates, saveTemplate } from '../services/index.js';

const NEW_TEMPLATE = { name: '', icon: USUAL_ICON, body: EMPTY_DOC };

export function TemplateEditorScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const title = t(id ? 'templates.edit' : 'templates.new');
  const query = useVaultSnapshot(
    async (vault) => (await loadTemplates(vault, t)).find((template) => template.id === id) ?? NEW_TEMPLATE,
  );
  return (
    <LoadedPage title={title} query={query}>
      {(template) => <TemplateForm title={title} template={template} />}
    </LoadedPage>
  );
}

function useTemplateForm(template, editor) {
  const { t } = useTranslation();
  const vault = useVault();
  const screens = useScreens();
  const askToDiscard = useDiscardQuestion();
  const form = useCheckedForm(templateDetailsSchema, { name: template.name, icon: template.icon });
  const { isDirty } = useFormState({ control: form.control });
  const progress = useRef({ isEdited: false, isSaved: false });
  useLeaveGuard(() => progress.current.isSaved || !(isDirty || progress.current.isEdited) || askToDiscard());

  const save = useSubmit(form, {
    savedMessage: t('templates.saved'),
    async onSave(details) {
      const body = await editor.current.flush();
      if (isBlankDoc(body)) throw new AppError('templates.needsText');
      await saveTemplate(vault, { id: template.id, ...details, body });
    },
    onSaved() {
      progress.current.isSaved = true;
      screens.close();
    },
  });

  return { form, save, noteEdit: () => void (progress.current.isEdited = true) };
}

function TemplateForm({ title, template }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const editor = useRef(null);
  const labels = usePlaceholderLabels();
  const { form, save, noteEdit } = useTemplateForm(template, editor);
  return (
    <Page title={title} actions={<ActionButton compact label={t('common.save')} onPress={save} />}>
      <Column gap="xs" style={styles.details}>
        <Row style={styles.naming}>
          <Field form={form} name="icon" as={TemplateIconField} label={t('templates.icon')} />
          <Field
            form={form}
            name="name"
            as={TextField}
            hideLabel
            label={t('common.name')}
            placeholder={t('common.name')}
            autoFocus={!template.id}
            style={styles.name}
          />
        </Row>
        <ChipRow scroll>
          <AppText aria-hidden variant="label" tone="faint" style={styles.lead}>
            {t('templates.insert')}
          </AppText>
          {Object.entries(labels).map(([name, label]) => (
            <Chip
              key={name}
              icon={Plus}
              label={label}
              spokenLabel={t('templates.insertNamed', { name: label })}
              onPress={() => editor.current.insertPlaceholder(name)}
            />
          ))}
        </ChipRow>
      </Column>
      <RichTextEditor
        ref={editor}
        initialDoc={template.body}
        label={t('templates.text')}
        placeholder={t('templates.textHint')}
        placeholderLabels={labels}
        onChange={noteEdit}
      />
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  details: { paddingHorizontal: space.md, paddingVertical: space.sm },
  lead: { alignSelf: 'center', paddingLeft: space.xs },
  naming: { alignItems: 'flex-start' },
  name: { flex: 1 },
}));
