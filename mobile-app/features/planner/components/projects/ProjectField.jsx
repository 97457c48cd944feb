import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../../components/index.js';
import { useProjectOptions } from '../../hooks/useProjectOptions.js';
import { ProjectSheet } from './ProjectSheet.jsx';

const NEW = 'new';

/** Picks a project, or makes one. `value` is its id. */
export function ProjectField({ value, onChange }) {
  const { t } = useTranslation();
  const [isMaking, setIsMaking] = useState(false);
  const options = useProjectOptions(value);
  return (
    <>
      <SelectField
        label={t('projects.project')}
        icon={Folder}
        options={[...options, { value: NEW, label: t('projects.new'), icon: Plus }]}
        value={value}
        onChange={(chosen) => (chosen === NEW ? setIsMaking(true) : onChange(chosen))}
        onClear={() => onChange(null)}
      />
      <ProjectSheet open={isMaking} onClose={() => setIsMaking(false)} onSaved={({ id }) => onChange(id)} />
    </>
  );
}
