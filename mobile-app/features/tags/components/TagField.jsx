import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/index.js';
import { useTags } from '../hooks/useTags.js';
import { TagSheet } from './TagSheet.jsx';

/** A form's tags. It takes the props of a TagSheet. */
export function TagField({ value, unsaved = [], ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = useTags()
    .of(value)
    .map(({ name }) => name);
  const text = [...new Set([...names, ...unsaved])].join(', ');
  return (
    <>
      <PickerField label={t('tags.title')} icon={Hash} text={text} onPress={() => setIsOpen(true)} />
      <TagSheet open={isOpen} onClose={() => setIsOpen(false)} value={value} unsaved={unsaved} {...props} />
    </>
  );
}
