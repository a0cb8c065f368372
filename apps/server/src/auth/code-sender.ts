import { createTransport } from 'nodemailer';

export interface CodeSender {
  send(email: string, code: string): Promise<void>;
}

/** For a server that only its own machine can reach. */
export const logCodeSender = (log: (line: string) => void): CodeSender => ({
  send: async (email, code) => log(`Sign-in code for ${email}: ${code}`),
});

/** `smtps://` connects with TLS, and `smtp://` insists on STARTTLS: codes and passwords never go in the clear. */
export function smtpCodeSender(url: string, from: string, tls?: { ca: string }): CodeSender {
  const transport = createTransport({ url, requireTLS: true, tls, connectionTimeout: 20_000, socketTimeout: 30_000 });
  return {
    async send(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: 'Your sign-in code',
        text: `Your sign-in code is ${code}.\n\nIt works for 10 minutes. If you did not ask for it, ignore this message.\n`,
      });
    },
  };
}
