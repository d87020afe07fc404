import { StyleSheet } from 'react-native';
import { DateTimeField, Row, TextField } from '../base/index.js';
import { LeagueField } from './LeagueField.js';
import { VenueField } from './VenueField.js';
import { otherZoneName } from './eventForm.js';

/** What, where and when. The fields of every form that makes or edits an event. */
export function EventFields({ form, autoFocus, onVenue, exceptVenue }) {
  const { date, timeZone } = form.values;
  return (
    <>
      <TextField
        label="Title"
        autoCapitalize="words"
        autoFocus={autoFocus}
        onSubmit={form.submit}
        {...form.field('title')}
      />
      <VenueField except={exceptVenue} onVenue={onVenue} onSubmit={form.submit} {...form.field('venueName')} />
      <Row wrap gap={10} style={styles.when}>
        <DateTimeField mode="date" label="Date" style={styles.date} {...form.field('date')} />
        <DateTimeField
          mode="time"
          label="Time"
          hint={otherZoneName(timeZone)}
          style={styles.time}
          {...form.field('time')}
        />
      </Row>
      <LeagueField date={date} {...form.field('leagueId')} />
    </>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 165 },
  time: { flexGrow: 1, flexBasis: 135 },
});
