import { useNavigation } from '@react-navigation/native';
import { formatStart } from '@tallyho/rules/dates';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { useEvents } from '../../hooks/useEvents.js';
import { useEvent } from '../../hooks/useNight.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useAddQuestions, useAddRound } from '../../hooks/useRounds.js';
import { Button, EmptyState, MenuRow, ModalFrame, Notice, QueryState } from '../base/index.js';

function ChooseEvent({ onChoose }) {
  const query = useEvents({ status: ['draft', 'scheduled'] });
  return (
    <QueryState plain query={query}>
      {({ items }) => (
        <View>
          {items.length === 0 && (
            <EmptyState
              plain
              icon="calendar-plus"
              title="No night is being planned"
              message="Start one with New event on Home, then add these to it."
            />
          )}
          {items.map((event) => (
            <MenuRow
              key={event.id}
              icon="calendar"
              label={event.title}
              hint={`${formatStart(event)} · ${event.venueName}`}
              onPress={() => onChoose(event)}
            />
          ))}
          {query.hasNextPage && <Button variant="link" title="Later events" onPress={() => query.fetchNextPage()} />}
        </View>
      )}
    </QueryState>
  );
}

function RoundChoices({ event, questions, onDone }) {
  const navigation = useNavigation();
  const toast = useToast();
  const addQuestions = useAddQuestions(event.id);
  const addRound = useAddRound(event.id);
  const held = new Set(event.rounds.flatMap((round) => round.questionIds));
  const questionIds = questions.map(({ id }) => id).filter((id) => !held.has(id));
  const skipped = questions.length - questionIds.length;
  const [category, otherCategory] = new Set(questions.map((question) => question.category));
  const newTitle = otherCategory ? `Round ${event.rounds.length + 1}` : category;
  const disabled = questionIds.length === 0 || addQuestions.isPending || addRound.isPending;

  function onSuccess(round) {
    const action = { label: 'Open', onPress: () => navigation.navigate('Event', { eventId: event.id }) };
    toast(`${countOf(questionIds.length, 'question')} added to ${round.title}`, { action });
    onDone();
  }

  return (
    <>
      <Notice text={(addQuestions.error ?? addRound.error)?.message} />
      <Notice tone="info" text={skipped > 0 && `This event already has ${skipped} of these, and asks each only once`} />
      <View>
        {event.rounds.map((round) => (
          <MenuRow
            key={round.id}
            icon="format-list-numbered"
            label={round.title}
            hint={countOf(round.questionIds.length, 'question')}
            disabled={disabled}
            onPress={() => addQuestions.mutate({ roundId: round.id, questionIds }, { onSuccess })}
          />
        ))}
        <MenuRow
          icon="plus"
          label="A new round"
          hint={newTitle}
          disabled={disabled}
          onPress={() => addRound.mutate({ title: newTitle, questionIds }, { onSuccess })}
        />
      </View>
    </>
  );
}

const ChooseRound = ({ eventId, ...props }) => (
  <QueryState plain query={useEvent(eventId)}>
    {(event) => <RoundChoices event={event} {...props} />}
  </QueryState>
);

export function AddToRoundModal({ questions, onDone, onClose }) {
  const [event, setEvent] = useState(null);
  return (
    <ModalFrame
      title={event ? `Which round of ${event.title}?` : 'Add to which event?'}
      footer={
        event && <Button variant="quiet" icon="arrow-left" title="Another event" onPress={() => setEvent(null)} />
      }
      onClose={onClose}
    >
      {event ? (
        <ChooseRound eventId={event.id} questions={questions} onDone={onDone} />
      ) : (
        <ChooseEvent onChoose={setEvent} />
      )}
    </ModalFrame>
  );
}
