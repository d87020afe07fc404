import { useState } from 'react';
import { View } from 'react-native';
import { roundName } from '../../utils/eventText.js';
import { stepTitle, stepTitleForRoom } from '../../utils/stepText.js';
import { ChoiceField, MenuRow, ModalFrame, TYPE_ICONS } from '../base/index.js';

const ICONS = {
  title: 'television',
  roundIntro: 'flag-outline',
  answer: 'eye-outline',
  handIn: 'file-send-outline',
  standings: 'podium',
  break: 'glass-mug-variant',
  tieBreak: 'scale-balance',
  tieBreakAnswer: 'eye-outline',
  final: 'podium',
  podium: 'trophy-outline',
  league: 'table',
  results: 'qrcode',
};

const sectionOf = ({ kind, round }) => round?.id ?? (kind === 'title' ? 'start' : 'finale');

/** The deck, a round at a time. Where `theRoomSees` it, it has only numbers. */
export function JumpModal({ show: { event, deck, voidedIds }, state: { slideIndex }, send, theRoomSees, onClose }) {
  const titleOf = theRoomSees ? stepTitleForRoom : stepTitle;
  const [section, setSection] = useState(sectionOf(deck[Math.max(1, slideIndex)]));
  const sections = [
    { value: 'start', label: 'Start' },
    ...event.rounds.map((round) => ({
      value: round.id,
      label: theRoomSees ? `Round ${round.index + 1}` : roundName(round),
    })),
    { value: 'finale', label: 'Finale' },
  ];

  function jump(index) {
    onClose();
    send({ cmd: 'jump', slideIndex: index });
  }

  return (
    <ModalFrame wide tall title="Jump to slide" onClose={onClose}>
      <ChoiceField label="Round" options={sections} value={section} onChange={setSection} />
      <View>
        {deck.map(
          (step, index) =>
            sectionOf(step) === section && (
              <MenuRow
                key={index}
                icon={ICONS[step.kind] ?? TYPE_ICONS[step.question.type].name}
                label={titleOf(event, step)}
                hint={voidedIds.includes(step.question?.id) && 'Voided, so Next skips it'}
                selected={index === slideIndex}
                onPress={() => jump(index)}
              />
            ),
        )}
      </View>
    </ModalFrame>
  );
}
