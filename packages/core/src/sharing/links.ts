import type { ShareLink } from './types';

/** No I, O, 0 or 1, which are misread on paper and over the phone. */
export const TOKEN_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const TOKEN_LENGTHS = { follow: 8, crew: 32 } as const;

const SEPARATORS = /[\s\-\u2010-\u2015\u200b]/g;
const LINK_IN_TEXT = /\/(follow|crew)\/([a-z0-9-]+)/i;

export type LinkReading = { link: ShareLink } | { problem: string };

/** Tokens are read in any letter case, with spaces or dashes. */
export function normalizeToken(text: string): string {
  return text.replace(SEPARATORS, '').toUpperCase();
}

export function isWellFormed({ kind, token }: ShareLink): boolean {
  return (
    token.length === TOKEN_LENGTHS[kind] &&
    [...token].every((character) => TOKEN_ALPHABET.includes(character))
  );
}

export function formatShareCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function linkUrl(serverUrl: string, { kind, token }: ShareLink): string {
  return `${serverUrl}/${kind}/${token}`;
}

/** Reads a typed code, or a link pasted with or without the message around it. */
export function readLinkOrCode(text: string): LinkReading {
  const [, pastedKind, pastedToken] = LINK_IN_TEXT.exec(text) ?? [];
  const link: ShareLink = {
    kind: pastedKind?.toLowerCase() === 'crew' ? 'crew' : 'follow',
    token: normalizeToken(pastedToken ?? text),
  };
  if (isWellFormed(link)) return { link };
  if (text.includes('/')) {
    return { problem: 'That is not a whole share link. Copy it again from the runner’s message.' };
  }
  if (link.token === '') return { problem: 'Type the runner’s code, or paste their link.' };
  if (link.token.length !== TOKEN_LENGTHS.follow) {
    return { problem: `A code has 8 letters and digits. This one has ${link.token.length}.` };
  }
  const stray = [...link.token].find((character) => !TOKEN_ALPHABET.includes(character));
  return { problem: `A code never holds “${stray}”. Check it with the runner.` };
}
