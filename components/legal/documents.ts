import { CREDITS } from './credits';
import type { LegalDocument } from './document';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

/** Each document, by its path under /legal. */
export const LEGAL_DOCUMENTS = new Map<string, LegalDocument>([
  ['terms', TERMS],
  ['privacy', PRIVACY],
  ['credits', CREDITS],
]);
