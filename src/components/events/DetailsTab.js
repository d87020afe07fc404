import { useNavigation } from '@react-navigation/native';
import { formatStart } from '@tallyho/rules/dates';
import { SCORING_MODE_LABELS } from '@tallyho/rules/events';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { hues } from '../../theme.js';
import { ActionRow, AppText, Button, Card, IconDisc, Row, Stack } from '../base/index.js';
import { CoHostsCard } from '../coHosts/CoHostsCard.js';
import { EventFormModal } from './EventFormModal.js';
import { PresentationCard } from './PresentationCard.js';
import { otherZoneName } from './eventForm.js';

const Detail = ({ icon, color, label, text }) => (
  <Row gap={12}>
    <IconDisc name={icon} color={color} />
    <Stack fill gap={0}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="strong">{text}</AppText>
    </Stack>
  </Row>
);

export function DetailsTab({ event, edits }) {
  const navigation = useNavigation();
  const [editing, setEditing] = useState(false);
  const { leagueId } = event;
  const isOwner = event.role === 'owner';
  const when = [formatStart(event), otherZoneName(event.timeZone)].filter(Boolean).join(' · ');
  const scoring = `${SCORING_MODE_LABELS[event.scoringMode]} · ${countOf(event.defaultPoints, 'point')} a question`;
  const standings = isOwner && Boolean(leagueId) && (
    <Button variant="link" title="Standings" onPress={() => navigation.navigate('League', { leagueId })} />
  );
  return (
    <>
      <Card>
        <Detail icon="calendar-clock" color={hues.blue} label="When" text={when} />
        <Detail icon="map-marker" color={hues.red} label="Venue" text={event.venueName} />
        <ActionRow least={170} actions={standings}>
          <Detail icon="trophy" color={hues.yellow} label="League" text={event.leagueName ?? 'No league'} />
        </ActionRow>
        <Detail icon="checkbox-marked-outline" color={hues.green} label="Scoring mode" text={scoring} />
        {isOwner && <Button variant="quiet" icon="pencil" title="Edit details" onPress={() => setEditing(true)} />}
      </Card>
      {isOwner && event.status !== 'cancelled' && (
        <>
          {event.status !== 'completed' && <PresentationCard event={event} edits={edits} />}
          <CoHostsCard eventId={event.id} />
        </>
      )}
      {editing && <EventFormModal event={event} onClose={() => setEditing(false)} />}
    </>
  );
}
