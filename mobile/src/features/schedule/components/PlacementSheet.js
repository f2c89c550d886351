import { newGameSchema } from '@pinnie/rules/games';
import { FormSheet, useForm } from '../../../components';
import { formatMatchup } from '../../games/gameText';
import PlacementFields from './PlacementFields';

const placementSchema = newGameSchema.pick(['startsAt', 'venue']);

/** Gives a draft game any time and venue, including ones outside its division's slots. */
const PlacementSheet = ({ game, onSave, onClose }) => {
  const form = useForm(placementSchema, { startsAt: game.startsAt, venue: game.venue }, placement =>
    onSave({ ...placement, isPinned: true }),
  );
  return (
    <FormSheet form={form} title={formatMatchup(game)} onClose={onClose}>
      <PlacementFields form={form} />
    </FormSheet>
  );
};

export default PlacementSheet;
