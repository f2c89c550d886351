import { tidyVenue, venueKey } from '@pinnie/rules/games';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Input, Labeled, Pills, useField } from '../../../components';
import { useVenues } from '../../venues/venuesApi';
import { getLeagueVenues } from '../setupValues';

const createOptions = names => names.map(name => ({ value: name, label: name }));

/** Edits `venues`, and with several `leagues` also `leagueVenues`: which of them each league may use. */
const VenuesField = ({ form, leagues }) => {
  const { t } = useTranslation();
  const venuesField = useField(form, 'venues');
  const leagueVenuesField = useField(form, 'leagueVenues');
  const [typedName, setTypedName] = useState('');
  const [venues, leagueVenues] = [venuesField.value, leagueVenuesField.value];
  const knownNames = useVenues().data?.items.map(venue => venue.name) ?? [];
  const names = uniqBy([...knownNames, ...venues], venueKey);
  const getListedName = name => names.find(listed => venueKey(listed) === venueKey(name)) ?? tidyVenue(name);

  function addTypedVenue() {
    if (venueKey(typedName)) venuesField.onChange(uniqBy([...venues, getListedName(typedName)], venueKey));
    setTypedName('');
  }

  function restrictLeague(leagueId, ownVenues) {
    const others = leagueVenues.filter(entry => entry.leagueId !== leagueId);
    if (ownVenues.length) leagueVenuesField.onChange([...others, { leagueId, venues: ownVenues }]);
  }

  return (
    <>
      <Labeled label={t('venues.title')} error={venuesField.error}>
        {names.length > 0 && (
          <Pills
            multiple
            wrap
            label={t('venues.title')}
            options={createOptions(names)}
            value={venues.map(getListedName)}
            onChange={venuesField.onChange}
          />
        )}
        <Input
          label={t('schedule.otherVenue')}
          placeholder={t('schedule.otherVenuePlaceholder')}
          icon="map-marker-plus-outline"
          maxLength={80}
          value={typedName}
          onChangeText={setTypedName}
          onSubmitEditing={addTypedVenue}
          onBlur={addTypedVenue}
          end={<IconButton icon="plus" tone="accent" label={t('venues.add')} onPress={addTypedVenue} />}
        />
      </Labeled>
      {leagues.length > 1 &&
        venues.length > 1 &&
        leagues.map(league => {
          const label = t('schedule.venuesOf', { league: league.name });
          return (
            <Labeled key={league.id} label={label}>
              <Pills
                multiple
                wrap
                label={label}
                options={createOptions(venues)}
                value={getLeagueVenues({ venues, leagueVenues }, league.id)}
                onChange={ownVenues => restrictLeague(league.id, ownVenues)}
              />
            </Labeled>
          );
        })}
    </>
  );
};

export default VenuesField;
