import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import Button from '../Button';
import Pills from '../Pills';
import Sheet from '../Sheet';
import Labeled from './Labeled';
import PickerBox from './PickerBox';

const twoDigits = number => String(number).padStart(2, '0');
// A recreation center's day starts at 5 in the morning.
const HOURS = [...range(5, 24), ...range(5)].map(twoDigits);
const MINUTES = range(0, 60, 5).map(twoDigits);

/** Picks an `HH:mm` in two taps. */
const TimePicker = ({ label, value, onChange, clearable, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(null);
  const [hour, minute] = draft?.split(':') ?? [];
  const finish = () => {
    setDraft(null);
    onChange(draft);
  };

  return (
    <>
      <PickerBox
        label={label}
        icon="clock-outline"
        text={value && format.clock(value)}
        onPress={() => setDraft(value || '19:00')}
        onClear={clearable && (() => onChange(null))}
        {...props}
      />
      {draft && (
        <Sheet
          title={`${label}: ${format.clock(draft)}`}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common.done')} onPress={finish} />}
        >
          <Labeled label={t('common.hour')}>
            <Pills
              wrap
              label={t('common.hour')}
              options={HOURS.map(each => ({ value: each, label: format.clock(`${each}:00`).replace(':00', '') }))}
              value={hour}
              onChange={next => setDraft(`${next}:${minute}`)}
            />
          </Labeled>
          <Labeled label={t('common.minute')}>
            <Pills
              wrap
              label={t('common.minute')}
              options={MINUTES.map(each => ({ value: each, label: `:${each}` }))}
              value={minute}
              onChange={next => setDraft(`${hour}:${next}`)}
            />
          </Labeled>
        </Sheet>
      )}
    </>
  );
};

export default TimePicker;
