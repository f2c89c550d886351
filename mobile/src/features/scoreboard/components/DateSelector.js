import { DAY_MS, addDays } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { Button, DateRail, IconButton, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';

const DAYS_BEFORE_TODAY = 2;
const VISIBLE_DAY_COUNTS = { phone: 5, desktop: 10 };

/** A date rail that moves by whole screens, so that the selected `date` is always visible without scrolling. */
const DateSelector = ({ date, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const visibleDayCount = VISIBLE_DAY_COUNTS[useLayout().isWide ? 'desktop' : 'phone'];
  const today = format.today();
  const originDate = addDays(today, -DAYS_BEFORE_TODAY);
  const pageIndex = Math.floor((Date.parse(date) - Date.parse(originDate)) / DAY_MS / visibleDayCount);
  const firstDate = addDays(originDate, pageIndex * visibleDayCount);

  return (
    <Stack gap="xs">
      <Row gap="none">
        <Text variant="lead" grow>
          {format.longDate(date)}
        </Text>
        {date !== today && <Button kind="quiet" label={t('common.today')} onPress={() => onChange(today)} />}
        <IconButton icon="chevron-left" label={t('scoreboard.earlier')} onPress={() => onChange(addDays(date, -1))} />
        <IconButton icon="chevron-right" label={t('scoreboard.later')} onPress={() => onChange(addDays(date, 1))} />
      </Row>
      <DateRail key={firstDate} label={t('scoreboard.date')} from={firstDate} value={date} onChange={onChange} />
    </Stack>
  );
};

export default DateSelector;
