const UMLAUT_SPELLINGS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
};

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  ẞ: 'SS',
  æ: 'ae',
  Æ: 'Ae',
  œ: 'oe',
  Œ: 'Oe',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ı: 'i',
};

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;

/** `Müller` becomes `Muller`. */
export function removeDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(NON_ASCII_CHARACTER, (letter) => LETTER_SPELLINGS[letter] ?? letter);
}

/** `Müller` becomes `Mueller`. */
export function transliterate(text: string): string {
  return removeDiacritics(
    text.normalize('NFC').replace(/[äöüÄÖÜ]/g, (letter) => UMLAUT_SPELLINGS[letter] ?? letter),
  );
}
