const UPPER_CASE_WORDS = ['HDB', 'II', 'KPRM', 'LRT', 'LUB', 'MRT', 'MSCP', 'SPC'];

const SPELLINGS = new Map([
  ...UPPER_CASE_WORDS.map((word) => [word, word] as const),
  ['AND', 'and'],
  ['ALONG', 'along'],
  ['BETWEEN', 'between'],
  ['TO', 'to'],
  ['BLOCK', 'Blk'],
  ['AVE', 'Avenue'],
  ['BT', 'Bukit'],
  ['DR', 'Drive'],
  ['LOR', 'Lorong'],
  ['RD', 'Road'],
  ['MACPHERSON', 'MacPherson'],
  ['MCNAIR', 'McNair'],
]);

/** Collapses whitespace and control characters, and unifies equivalent Unicode forms. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replaceAll('’', "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Converts "ALJUNIED RD" to "Aljunied Road". A word that starts with a digit, such as "98A", stays upper case. */
export function formatTitleCase(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\p{L}\d']+/gu, (word) =>
      /^\d/.test(word)
        ? word
        : (SPELLINGS.get(word) ?? word.charAt(0) + word.slice(1).toLowerCase()),
    );
}

/** Also removes HDB's dash for "no block number", and a block number that it repeats. */
export function formatHdbAddress(address: string): string {
  return formatTitleCase(address)
    .replace(/ ?, ?/g, ', ')
    .replace(/^- /, '')
    .replace(/^Blk (\S+) \1 /, 'Blk $1 ');
}
