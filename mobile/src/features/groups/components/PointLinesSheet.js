import { otherSide, sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconDisc, List, ListRow, Loaded, Sheet, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { usePointLines } from '../groupsApi';
import SignedPoints from './SignedPoints';

const ICON_PROPS = {
  entry: { icon: 'ticket-confirmation', tone: 'info' },
  win: { icon: 'check-bold', tone: 'win' },
  tie: { icon: 'equal', tone: 'muted' },
  loss: { icon: 'close', tone: 'muted' },
  forfeit: { icon: 'flag-variant', tone: 'loss' },
  champion: { icon: 'trophy', tone: 'gold' },
  runnerUp: { icon: 'medal', tone: 'silver' },
};

const PointLine = ({ teamId, line: { kind, points, game } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const side = sideOf(game, teamId);
  const opponent = game[otherSide(side)];
  const details = [
    opponent && t('groups.versus', { name: opponent.name }),
    game.status === 'final' && `${game[`${side}Score`]}–${game[`${otherSide(side)}Score`]}`,
    format.shortDate(game.startsAt),
  ];
  return (
    <ListRow
      to={`/games/${game.id}`}
      start={<IconDisc {...ICON_PROPS[kind]} size={32} />}
      title={t(`groups.pointKinds.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      end={<SignedPoints points={points} />}
    />
  );
};

/** Lists the lines that sum to `entry.points`. Each line opens its game. */
const PointLinesSheet = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const read = usePointLines(entry.id);
  const footer = <Button kind="secondary" label={t('groups.openTeam')} to={`/teams/${entry.id}`} />;
  return (
    <Sheet title={entry.name} footer={footer} onClose={onClose}>
      <Text tone="muted">
        {[entry.leagueName, entry.season, t('groups.pointCount', { count: entry.points })].join(' · ')}
      </Text>
      {!entry.isCounted && <Banner tone="info" title={t('groups.notCounted')} body={t('groups.notCountedBody')} />}
      <Loaded read={read} skeleton={<Skeleton height={56} />}>
        {({ items }) => (
          <List>
            {items.map(line => (
              <PointLine key={`${line.game.id} ${line.kind}`} teamId={entry.id} line={line} />
            ))}
          </List>
        )}
      </Loaded>
    </Sheet>
  );
};

export default PointLinesSheet;
