import Pills from '../Pills';
import ColorPicker from './ColorPicker';
import DatePicker from './DatePicker';
import DateTimePicker from './DateTimePicker';
import Labeled from './Labeled';
import Select from './Select';
import TimePicker from './TimePicker';
import Toggle from './Toggle';
import { useField } from './useField';

/** Makes a form's field, which takes `form`, `name`, `label` and `hint`, of any control with `value` and `onChange`. */
export const asField = (Control, fixedProps) => {
  const Field = ({ form, name, label, hint, grow, ...props }) => {
    const { value, onChange, error } = useField(form, name);
    return (
      <Labeled label={label} hint={hint} error={error} grow={grow}>
        <Control
          label={label}
          value={value}
          onChange={onChange}
          isInvalid={Boolean(error)}
          {...fixedProps}
          {...props}
        />
      </Labeled>
    );
  };
  return Field;
};

export const SelectField = asField(Select);
export const PillsField = asField(Pills, { wrap: true });
export const ColorField = asField(ColorPicker);
export const DateField = asField(DatePicker);
export const TimeField = asField(TimePicker);
export const DateTimeField = asField(DateTimePicker);

export const ToggleField = ({ form, name, ...props }) => {
  const { value, onChange, error } = useField(form, name);
  return (
    <Labeled error={error}>
      <Toggle value={value} onChange={onChange} {...props} />
    </Labeled>
  );
};
