import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '../../../components';

const RATINGS = [1, 2, 3, 4, 5];

/** A sportsmanship rating from 1 to 5. Pressing the selected star sets `value` to null. */
const RatingPicker = ({ label, value, hideName, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Row gap="none" role="radiogroup" aria-label={label}>
        {RATINGS.map(rating => (
          <IconButton
            key={rating}
            role="radio"
            aria-checked={rating === value}
            label={t('games.ratingLabel', { rating, name: t(`games.ratings.${rating}`) })}
            icon={rating <= value ? 'star' : 'star-outline'}
            tone={rating <= value ? 'accent' : 'muted'}
            onPress={() => onChange(rating === value ? null : rating)}
          />
        ))}
      </Row>
      {!hideName && (
        <Text variant="label" tone={value ? 'accent' : 'muted'}>
          {value ? t(`games.ratings.${value}`) : t('games.notRated')}
        </Text>
      )}
    </Row>
  );
};

export default RatingPicker;
