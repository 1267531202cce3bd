import { normalizeDigits } from './text';

/** Of both sign-in codes and invite codes. */
export const CODE_LENGTH = 6;

/** Returns the digits typed so far, or the code in pasted text such as "012 345". */
export function parseSignInCode(input: string): string {
  const text = normalizeDigits(input);
  const code = /\d{3}[ -]?\d{3}/.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the characters typed so far, or the code in a pasted invitation. */
export function parseInviteCode(input: string): string {
  const text = normalizeDigits(input).toUpperCase();
  const code = /TWOYES:\/\/JOIN\/([\w-]+)/.exec(text)?.[1] ?? text;
  return code.replace(/[^A-Z0-9]/g, '').slice(0, CODE_LENGTH);
}

/** Splits `code` into two groups, which are easier to read aloud: "K7M 4QX". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export function getInviteLink(code: string): string {
  return `twoyes://join/${code}`;
}
