import { useTranslation } from 'react-i18next';
import { Labeled, Pills, useField } from '../../../components';
import { getLeagueLabel } from '../labels';
import { listDivisionIds, selectLeagues } from '../setupValues';

/** Edits `divisionIds`: whole leagues first, then single divisions of the chosen leagues. */
const DivisionsField = ({ form, leagues, onChange }) => {
  const { t } = useTranslation();
  const field = useField(form, 'divisionIds');
  const chosenLeagues = selectLeagues(leagues, field.value);

  function chooseDivisions(divisionIds) {
    field.onChange(divisionIds);
    onChange(divisionIds);
  }

  function chooseLeagues(leagueIds) {
    const listChosenIds = league =>
      listDivisionIds(league).filter(id => !chosenLeagues.includes(league) || field.value.includes(id));
    chooseDivisions(leagues.filter(league => leagueIds.includes(league.id)).flatMap(listChosenIds));
  }

  return (
    <>
      <Labeled label={t('schedule.leagues')} error={field.error}>
        <Pills
          multiple
          wrap
          label={t('schedule.leagues')}
          options={leagues.map(league => ({ value: league.id, label: getLeagueLabel(league, leagues) }))}
          value={chosenLeagues.map(league => league.id)}
          onChange={chooseLeagues}
        />
      </Labeled>
      {chosenLeagues
        .filter(league => league.divisions.length > 1)
        .map(league => {
          const label = t('schedule.divisionsOf', { league: league.name });
          const options = league.divisions.map(({ id, name, teamCount }) => ({
            value: id,
            label: `${name} · ${t('schedule.teamCount', { count: teamCount })}`,
          }));
          return (
            <Labeled key={league.id} label={label}>
              <Pills multiple wrap label={label} options={options} value={field.value} onChange={chooseDivisions} />
            </Labeled>
          );
        })}
    </>
  );
};

export default DivisionsField;
