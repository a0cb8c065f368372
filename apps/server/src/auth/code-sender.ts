import type { InterfaceLanguage } from '@obt/rules';
import { createTransport } from 'nodemailer';
import { CODE_MAIL } from './code-mail';

export interface CodeSender {
  send(email: string, code: string, language?: InterfaceLanguage): Promise<void>;
}

/** For a server that only its own machine can reach. */
export const logCodeSender = (log: (line: string) => void): CodeSender => ({
  send: async (email, code) => log(`Sign-in code for ${email}: ${code}`),
});

/** `smtps://` connects with TLS, and `smtp://` insists on STARTTLS: codes and passwords never go in the clear. */
export function smtpCodeSender(url: string, from: string, tls?: { ca: string }): CodeSender {
  const transport = createTransport({ url, requireTLS: true, tls, connectionTimeout: 20_000, socketTimeout: 30_000 });
  return {
    async send(email, code, language = 'en') {
      const [subject, text] = CODE_MAIL[language];
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject,
        text: `${text.replace('{{code}}', code)}\n`,
      });
    },
  };
}
