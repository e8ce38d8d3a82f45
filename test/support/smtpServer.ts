import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export async function startSmtpServer() {
  const mails: Email[] = [];
  let mode: 'accepting' | 'refusing' | 'hanging' = 'accepting';

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      if (mode === 'accepting') callback();
      if (mode === 'refusing') callback(new Error('Service unavailable'));
    },
    onData(stream, _session, callback) {
      void buffer(stream).then(async (content) => {
        mails.push(await PostalMime.parse(content));
        callback();
      });
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const readMail = (email: string) => mails.findLast((mail) => mail.to?.[0]?.address === email);

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    readMail,
    readCode: (email: string) => readMail(email)?.text?.match(/\d{6}/)?.[0] ?? '',
    setMode(newMode: typeof mode) {
      mode = newMode;
    },
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
