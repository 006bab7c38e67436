export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Catches typing mistakes. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Returns the first `CODE_LENGTH` digits of typed or pasted text. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the code after the field's text has changed. A whole code that is pasted replaces the earlier digits. */
export function applyCodeEdit(previousCode: string, text: string): string {
  const appendedDigits = normalizeCode(text.replace(previousCode, ''));
  return appendedDigits.length === CODE_LENGTH
    ? appendedDigits
    : normalizeCode(text);
}
