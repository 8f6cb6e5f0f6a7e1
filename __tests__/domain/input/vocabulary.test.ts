import { tokenize } from '@/domain/input/tokenize';
import { PHRASE_TERMS } from '@/domain/input/vocabulary/lookup';

it('tokenizes each phrase as one token with its own meaning', () => {
  for (const { meaning, phrases } of PHRASE_TERMS) {
    for (const phrase of phrases) {
      const expectedToken = { ...meaning, start: 0, end: phrase.length };
      expect({ phrase, tokens: tokenize(phrase) }).toEqual({ phrase, tokens: [expectedToken] });
    }
  }
});
