import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, FormPage, IconDisc, LoadedPage, Segments, TextField } from '../../../components/index.js';
import { useCheckedForm, useLook, useVault } from '../../../hooks/index.js';
import { LookFields } from '../components/categories/LookFields.jsx';
import { iconNamed } from '../components/icons.js';
import { useDeletion } from '../hooks/useDeletion.js';
import { useEditorStart } from '../hooks/useEditorStart.js';
import { categoryForm } from '../model/index.js';
import { deleteCategory, loadToEdit, saveEdit } from '../services/index.js';

export function CategoryEditorScreen({ route: { params: { id } = {} } }) {
  const { t } = useTranslation();
  const title = t(id ? 'spending.categories.edit' : 'spending.categories.new');
  const query = useEditorStart(async (vault) => ({ category: await loadToEdit(vault, 'category', id) }));
  return (
    <LoadedPage title={title} query={query}>
      {(loaded) => <CategoryEditor title={title} {...loaded} />}
    </LoadedPage>
  );
}

function CategoryEditor({ title, category, catalogue }) {
  const { t } = useTranslation();
  const vault = useVault();
  const { hues } = useLook().colors;
  const { name = '', icon = 'tag', hue = 'violet', isIncome = false } = category ?? {};
  const others = catalogue.categories.filter(({ id }) => id !== category?.id);
  const form = useCheckedForm(categoryForm(others), { name, icon, hue, isIncome });
  const values = useWatch({ control: form.control });
  const deletion = useDeletion(category, () => deleteCategory(vault, category.id), t('spending.categories.deleted'));
  const sides = [
    { value: false, label: t('spending.categories.ofSpending') },
    { value: true, label: t('spending.kinds.income') },
  ];

  return (
    <FormPage
      title={title}
      form={form}
      onSave={(fields) => saveEdit(vault, 'category', category, fields)}
      savedMessage={t('spending.categories.saved')}
      closingActions={[deletion]}
    >
      <View style={styles.preview}>
        <IconDisc icon={iconNamed(values.icon)} color={hues[values.hue]} size={80} />
      </View>
      {!category && (
        <Field form={form} name="isIncome" as={Segments} label={t('spending.editor.kind')} options={sides} />
      )}
      <Field form={form} name="name" as={TextField} label={t('common.name')} autoFocus={!category} />
      <LookFields form={form} />
    </FormPage>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center' } });
