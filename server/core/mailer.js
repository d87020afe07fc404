/** Mailer: `{send({to, subject, text})}`. */
import { SECOND } from '@tallyho/rules/time';
import { unavailable } from './errors.js';

// Nodemailer would wait minutes, with a user watching.
const PATIENCE = 6 * SECOND;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const settings = { url: smtpUrl, connectionTimeout: PATIENCE, greetingTimeout: PATIENCE, socketTimeout: PATIENCE };
  return {
    async send({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport(settings).sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
      } catch (cause) {
        throw Object.assign(unavailable('The e-mail could not be sent, try again in a moment'), { cause });
      }
    },
  };
}
