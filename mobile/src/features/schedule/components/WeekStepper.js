import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';

/** `previous` and `next` are the start dates of the neighboring weeks, or undefined at either end. */
const WeekStepper = ({ title, previous, next, onChange }) => {
  const { t } = useTranslation();
  const { isWide, isCompact } = useLayout();
  return (
    <Row gap="md">
      <IconButton
        filled
        icon="chevron-left"
        label={t('schedule.previousWeek')}
        disabled={!previous}
        onPress={() => onChange(previous)}
      />
      <Text variant={isCompact ? 'lead' : 'heading'} level={2} align="center" grow={!isWide} aria-live="polite">
        {title}
      </Text>
      <IconButton
        filled
        icon="chevron-right"
        label={t('schedule.nextWeek')}
        disabled={!next}
        onPress={() => onChange(next)}
      />
    </Row>
  );
};

export default WeekStepper;
