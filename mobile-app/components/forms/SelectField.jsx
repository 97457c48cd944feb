import { useDialogs } from '../../context/DialogsProvider.jsx';
import { ListRow } from '../lists/ListRow.jsx';
import { PickerField } from './PickerField.jsx';

function useSelection({ title, options, value = null, onChange }) {
  const { choose } = useDialogs();
  async function open() {
    const answer = await choose({ title, options, value });
    if (answer !== undefined) onChange(answer);
  }
  return { open, selected: options.find((option) => option.value === value) };
}

/** One of `options`, each `{ value, label, detail?, icon?, color? }`, picked in a sheet. */
export function SelectField({ label, options, value, onChange, icon, ...props }) {
  const { open, selected } = useSelection({ title: label, options, value, onChange });
  return (
    <PickerField
      label={label}
      icon={selected?.icon ?? icon}
      color={selected?.color}
      text={selected?.label}
      onPress={open}
      {...props}
    />
  );
}

/** The same, as a row of a RowGroup. */
export function SelectRow({ title, options, value, onChange, ...props }) {
  const { open, selected } = useSelection({ title, options, value, onChange });
  return <ListRow title={title} value={selected?.label} onPress={open} {...props} />;
}
