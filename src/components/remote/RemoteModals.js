import { useState } from 'react';
import { MenuModal } from '../base/index.js';
import { CheckInModal } from '../checkIn/CheckInModal.js';
import { CorrectionModal } from '../rounds/CorrectionModal.js';
import { NoShowsModal } from '../scoring/NoShowsModal.js';
import { TieBreakModal } from '../scoring/TieBreakModal.js';
import { CountdownModal } from './CountdownModal.js';
import { DisplaysModal } from './DisplaysModal.js';
import { JumpModal } from './JumpModal.js';
import { PairModal } from './PairModal.js';
import { RoundEndingsModal } from './RoundEndingsModal.js';
import { VoidModal } from './VoidModal.js';

function moreItems({ event, voidedIds }, question, { open, presentHere, startReading }) {
  const opening = (modal, icon, label) => ({ icon, label, onPress: () => open(modal) });
  const isOwner = event.role === 'owner';
  const isLive = event.status === 'live';
  const canPlan = isOwner && (isLive || event.status === 'scheduled');
  return [
    { ...opening('displays', 'television', 'Displays'), hint: 'Pair another, or unpair one' },
    { icon: 'laptop', label: 'Present on this device', hint: 'Works with no network', onPress: presentHere },
    { icon: 'book-open-variant', label: 'Read through', hint: 'The TV stays where it is', onPress: startReading },
    canPlan && opening('roundEndings', 'glass-mug-variant', 'Standings and breaks'),
    canPlan && opening('checkIn', 'account-plus-outline', 'Check in a team'),
    isOwner && isLive && question && opening('correction', 'pencil-outline', 'Correct this answer'),
    isLive &&
      question &&
      opening('void', 'cancel', voidedIds.includes(question.id) ? 'Count it again' : 'Void this question'),
    isLive && opening('tieBreak', 'scale-balance', 'Tie-break'),
  ];
}

export function RemoteModals({ modal, show, state, remote, actions }) {
  const { event } = show;
  const { send, open } = actions;
  // Each modal stays with the question that it was opened on, though another remote may move the deck meanwhile.
  const [{ question }] = useState(show.deck[state.slideIndex]);
  const props = { eventId: event.id, onClose: () => open(null) };
  const modals = {
    more: () => <MenuModal title={event.title} items={moreItems(show, question, actions)} {...props} />,
    jump: () => <JumpModal show={show} state={state} send={send} {...props} />,
    countdown: () => <CountdownModal state={state} send={send} {...props} />,
    pair: () => <PairModal {...props} />,
    displays: () => <DisplaysModal connected={remote.displays} onPair={() => open('pair')} {...props} />,
    roundEndings: () => <RoundEndingsModal rounds={event.rounds} {...props} />,
    checkIn: () => <CheckInModal {...props} />,
    correction: () => <CorrectionModal question={question} {...props} />,
    void: () => <VoidModal question={question} isVoid={show.voidedIds.includes(question.id)} {...props} />,
    noShows: () => <NoShowsModal {...props} />,
    tieBreak: () => <TieBreakModal {...props} />,
  };
  return modals[modal]();
}
