import { formatStart } from '@tallyho/rules/dates';

/** It holds no token: whoever can sign in with the address finds the invitation on Home. */
export const invitationMail = ({ email, organizerName, organizerEmail, event }, publicUrl) => ({
  to: email,
  subject: `${organizerName} invites you to co-host ${event.title}`,
  text: [
    `${organizerName} (${organizerEmail}) would like your help with a quiz:`,
    `${event.title}\n${event.venueName}, ${formatStart(event)}`,
    'As a co-host you can enter scores and drive the presentation from your own phone, for this night only.',
    `To accept, sign in to Tallyho as ${email}. The invitation is waiting on Home.\n${publicUrl}/app/`,
    'If you do not know the sender, ignore this e-mail.',
  ].join('\n\n'),
});
