import { useTranslation } from 'react-i18next';
import { useMe } from '../api/me';
import ListRow from './ListRow';
import Pinnie from './Pinnie';

/** The path of a player's card, or undefined when it is private or they have left. */
export const cardPath = (player, me) =>
  player.userId && (!player.cardPrivate || player.userId === me.id) ? `/players/${player.userId}` : undefined;

/** A `ListRow` for a player: jersey and name. Unless it has an `onPress`, it opens their card. */
const PlayerRow = ({ player, ...props }) => {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <ListRow
      start={<Pinnie number={player.jerseyNumber} color={player.jerseyColor} />}
      title={player.userId ? player.displayName : t('rules.accounts.formerPlayer')}
      highlight={player.userId === me.id}
      to={props.onPress ? undefined : cardPath(player, me)}
      {...props}
    />
  );
};

export default PlayerRow;
