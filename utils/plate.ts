import { z } from 'zod/v3';

const PLATE_PATTERN = /^([A-Z]{1,3})(\d{1,4})([A-Z]?)$/;
const CHECK_LETTERS = 'AZYXUTSRPMLKJHGEDCB';
const CHECK_WEIGHTS = [9, 4, 5, 4, 3, 2];

/** NFKC converts the full-width characters of a Chinese keyboard; pasted text can hold invisible ones. */
function normalizePlate(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\p{White_Space}\p{Cf}]/gu, '')
    .toUpperCase();
}

function getPlateError(plate: string): string | undefined {
  if (plate === '') return 'Enter the plate number.';
  if (/[^A-Z\d]/.test(plate)) return 'Use only letters and digits, such as SGA4137A.';
  if (PLATE_PATTERN.test(plate)) return undefined;
  return 'Enter 1 to 3 letters, 1 to 4 digits and the last letter, such as SGA4137A.';
}

/** A typed plate, giving it in upper case without whitespace. */
export function buildPlateSchema() {
  return z.string().transform((text, context) => {
    const plate = normalizePlate(text);
    const error = getPlateError(plate);
    if (error) context.addIssue({ code: 'custom', message: error });
    return plate;
  });
}

/** The checksum reads the last two letters (A is 1, a missing one 0) and the number padded to four digits. */
function calculateCheckLetter(prefix: string, digits: string): string {
  // In base 36, "A" is 10.
  const letterValues = Array.from(prefix.slice(-2), (letter) => parseInt(letter, 36) - 9);
  const values = [0, ...letterValues, ...Array.from(digits.padStart(4, '0'), Number)].slice(-6);
  const sum = CHECK_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (values[index] ?? 0),
    0,
  );
  return CHECK_LETTERS.charAt(sum % CHECK_LETTERS.length);
}

/** Returns a hint when the last letter of the plate in `text` fails the checksum. It never blocks a save. */
export function getCheckLetterHint(text: string): string | undefined {
  const [, prefix, digits, checkLetter] = PLATE_PATTERN.exec(normalizePlate(text)) ?? [];
  if (!prefix || !digits || !checkLetter) return undefined;
  const expectedLetter = calculateCheckLetter(prefix, digits);
  if (checkLetter === expectedLetter) return undefined;
  return `${prefix}${digits} usually ends in ${expectedLetter}. Check the plate, or save it as it is.`;
}
