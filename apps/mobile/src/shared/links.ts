import { fields, isOnLan } from '@obt/rules';
import { z } from 'zod';

export function parseJoinLink(text: string): { server: string; token: string } | undefined {
  const [, server, token] = /(https?:\/\/[^\s/?#@]+)\/join\/([\w-]+)/i.exec(text) ?? [];
  return server && token && fields.linkToken.safeParse(token).success ? { server, token } : undefined;
}

/** A server's address as people type it, with or without `https://`. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^(https?:\/\/)?[\w.-]+(:\d+)?\/?$/)
  .transform((address) => address.replace(/\/$/, ''))
  .transform((address) =>
    address.includes('://') ? address : isOnLan(`http://${address}`) ? `http://${address}` : `https://${address}`,
  );
