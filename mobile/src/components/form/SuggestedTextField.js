import { useWatch } from 'react-hook-form';
import Pills from '../Pills';
import Stack from '../Stack';
import TextField from './TextField';

/** A `TextField` with chips under it. Each of `suggestions` is a string that fills the field in one tap. */
const SuggestedTextField = ({ form, name, suggestions, suggestionsLabel, ...props }) => {
  const value = useWatch({ control: form.control, name });
  return (
    <Stack gap="xs">
      <TextField form={form} name={name} {...props} />
      {suggestions.length > 0 && (
        <Pills
          wrap
          label={suggestionsLabel}
          options={suggestions.map(suggestion => ({ value: suggestion, label: suggestion }))}
          value={value}
          onChange={suggestion => form.setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </Stack>
  );
};

export default SuggestedTextField;
