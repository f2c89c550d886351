import { Suspense, lazy, useState } from 'react';
import { useFormat } from '../../i18n/useFormat';
import PickerBox from './PickerBox';

const CalendarModal = lazy(() => import('./CalendarModal'));

/** Picks a `YYYY-MM-DD`. */
const DatePicker = ({ label, value, onChange, clearable, ...props }) => {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const pick = day => {
    setOpen(false);
    onChange(day);
  };
  return (
    <>
      <PickerBox
        label={label}
        icon="calendar-blank"
        text={value && format.date(value)}
        onPress={() => setOpen(true)}
        onClear={clearable && (() => onChange(null))}
        {...props}
      />
      <Suspense>
        {isOpen && <CalendarModal label={label} value={value} onPick={pick} onClose={() => setOpen(false)} />}
      </Suspense>
    </>
  );
};

export default DatePicker;
