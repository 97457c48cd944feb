import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionButton, Field, HueField, Sheet, TextField } from '../../../../components/index.js';
import { HUES } from '../../../../constants/theme.js';
import { useCheckedForm, useDiscardQuestion, useSubmit, useVault } from '../../../../hooks/index.js';
import { nameKey } from '../../../../utils/names.js';
import { useProjects } from '../../hooks/usePlannerData.js';
import { projectFields } from '../../model/itemTypes.js';
import { saveProject } from '../../services/projects.js';

const schemaAmong = (others) =>
  z.object({
    color: projectFields.color,
    name: projectFields.name.refine(
      (name) => !others.some((other) => nameKey(other.name) === nameKey(name)),
      'projects.taken',
    ),
  });

/** Names and colours `project`, or a new one. */
export function ProjectSheet({ open, project, onClose, onSaved }) {
  const { t } = useTranslation();
  const others = useProjects().filter(({ id }) => id !== project?.id);
  const askToDiscard = useDiscardQuestion();
  const form = useRef(null);

  async function leave() {
    if (!form.current?.isDirty || (await askToDiscard())) onClose();
  }

  function finish(saved) {
    onClose();
    onSaved?.(saved);
  }

  return (
    <Sheet open={open} title={t(project ? 'projects.edit' : 'projects.new')} onClose={leave}>
      <ProjectForm ref={form} project={project} others={others} onSaved={finish} />
    </Sheet>
  );
}

function ProjectForm({ ref, project, others, onSaved }) {
  const { t } = useTranslation();
  const vault = useVault();
  const unusedHue = HUES.find((hue) => !others.some(({ color }) => color === hue)) ?? HUES[0];
  const form = useCheckedForm(schemaAmong(others), { name: project?.name ?? '', color: project?.color ?? unusedHue });
  const { isDirty } = form.formState;
  useImperativeHandle(ref, () => ({ isDirty }));
  const save = useSubmit(form, { onSave: (values) => saveProject(vault, { id: project?.id, ...values }), onSaved });
  return (
    <>
      <Field
        form={form}
        name="name"
        as={TextField}
        label={t('common.name')}
        autoFocus={!project}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Field form={form} name="color" as={HueField} label={t('common.colour')} />
      <ActionButton label={t('common.save')} onPress={save} />
    </>
  );
}
