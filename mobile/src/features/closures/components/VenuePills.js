import union from 'lodash/union';
import without from 'lodash/without';
import { Pills } from '../../../components';

const ALL = '';

/** Selects any number of the venue `names`. An empty `value` means all of them. */
const VenuePills = ({ label, allLabel, names, value, onChange }) => {
  const options = [{ value: ALL, label: allLabel }, ...union(names, value).map(name => ({ value: name, label: name }))];
  const changeSelection = selection => {
    const wasAllPressed = value.length > 0 && selection.includes(ALL);
    onChange(wasAllPressed ? [] : without(selection, ALL));
  };
  return (
    <Pills
      wrap
      multiple
      label={label}
      options={options}
      value={value.length ? value : [ALL]}
      onChange={changeSelection}
    />
  );
};

export default VenuePills;
