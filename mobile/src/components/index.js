export { default as BackButton } from './BackButton';
export { default as Badge } from './Badge';
export { default as Banner } from './Banner';
export { default as BarChart } from './BarChart';
export { default as Button } from './Button';
export { default as Card } from './Card';
export { default as Columns } from './Columns';
export { default as DateRail } from './DateRail';
export { default as EmptyState } from './EmptyState';
export { default as FormDiscs } from './FormDiscs';
export { default as Glow } from './Glow';
export { default as Grid } from './Grid';
export { default as Icon } from './Icon';
export { default as IconButton } from './IconButton';
export { default as IconDisc } from './IconDisc';
export { default as List } from './List';
export { default as ListRow } from './ListRow';
export { default as Loaded } from './Loaded';
export { default as PagedList } from './PagedList';
export { default as Pills } from './Pills';
export { default as Pinnie } from './Pinnie';
export { default as PlayerRow, cardPath } from './PlayerRow';
export { default as ProgressBar } from './ProgressBar';
export { default as Row } from './Row';
export { default as Screen } from './Screen';
export { default as Section } from './Section';
export { default as Sheet } from './Sheet';
export { default as Skeleton } from './Skeleton';
export { default as Spinner } from './Spinner';
export { default as Stack } from './Stack';
export { default as StatTile } from './StatTile';
export { default as Strip } from './Strip';
export { default as Table } from './Table';
export { default as Tabs } from './Tabs';
export { default as Tap } from './Tap';
export { default as Text } from './Text';
export { default as WaitingBadge } from './WaitingBadge';
export { default as ColorPicker } from './form/ColorPicker';
export { default as DatePicker } from './form/DatePicker';
export { default as DateTimePicker } from './form/DateTimePicker';
export { default as FormError } from './form/FormError';
export { default as FormSheet } from './form/FormSheet';
export { default as Input } from './form/Input';
export { default as Labeled } from './form/Labeled';
export { default as PickerBox } from './form/PickerBox';
export { default as SearchField } from './form/SearchField';
export { default as Select } from './form/Select';
export { default as SubmitButton } from './form/SubmitButton';
export { default as TextField } from './form/TextField';
export { default as TimePicker } from './form/TimePicker';
export { default as Toggle } from './form/Toggle';
export { useField } from './form/useField';
export { useForm } from './form/useForm';
export { useLeaveGuard } from './form/useLeaveGuard';
export {
  ColorField,
  DateField,
  DateTimeField,
  PillsField,
  SelectField,
  TimeField,
  ToggleField,
  asField,
} from './form/fields';
export { confirm, explain, toast } from './prompts';
