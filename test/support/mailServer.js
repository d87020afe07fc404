import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it receives in `mails`. It can stop and start on the same port. */
export async function startMailServer() {
  const mails = [];
  let smtp;
  let port = 0;

  async function onData(stream, session, done) {
    const { subject, text } = await simpleParser(stream);
    mails.push({ to: session.envelope.rcptTo[0].address, subject, text });
    done();
  }

  async function start() {
    smtp = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true, onData });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    ({ port } = smtp.server.address());
  }

  await start();
  return { url: `smtp://127.0.0.1:${port}`, mails, start, stop: () => new Promise((done) => smtp.close(done)) };
}
