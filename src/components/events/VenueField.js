import { nameKey, searchKey } from '@tallyho/rules/text';
import { findVenue } from '@tallyho/rules/venues';
import { useVenues } from '../../hooks/useEvents.js';
import { Chip, Row, Stack, TextField } from '../base/index.js';

const MAX_SUGGESTIONS = 4;

/** A venue's name, with earlier venues a tap away. `onVenue` gets the known venue that the name is now, if any. */
export function VenueField({ value, onChange, onVenue, except = '', ...field }) {
  const venues = useVenues().data?.items ?? [];
  const suggestions = venues
    .filter(({ name }) => searchKey(name).includes(searchKey(value)))
    .filter(({ name }) => ![value, except].map(nameKey).includes(nameKey(name)))
    .slice(0, MAX_SUGGESTIONS);

  function change(name) {
    onChange(name);
    const venue = findVenue(venues, name);
    if (venue !== findVenue(venues, value)) onVenue?.(venue);
  }

  return (
    <Stack gap={6}>
      <TextField label="Venue" autoCapitalize="words" value={value} onChange={change} {...field} />
      {suggestions.length > 0 && (
        <Row wrap gap={6}>
          {suggestions.map(({ name }) => (
            <Chip key={name} icon="map-marker-outline" text={name} onPress={() => change(name)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}
