/**
 * Follows `lingui compile`. It writes `words/pseudo/`, where each word is longer and has no ASCII letter.
 * Then it leaves in `words/en/` only the messages with placeholders, since the rest are in the code as they are.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const ACCENTED = Array.from('åƀçðéƒĝĥîĵķļɱñöþǫŕšţûṽŵẋýž');

/** Text, or a placeholder with its name, its type and any plural forms. */
type Token = string | [string, string?, Record<string, Token[]>?];

function lengthened(tokens: Token[]): Token[] {
  return tokens.map((token) => {
    if (typeof token === 'string')
      return token
        .replace(/[aeiou]/gi, '$&$&')
        .replace(/[a-z]/gi, (letter) => ACCENTED[parseInt(letter, 36) - 10] ?? '');
    const [name, type, forms] = token;
    return forms ? [name, type, allLengthened(forms)] : token;
  });
}

function allLengthened(messages: Record<string, Token[]>): Record<string, Token[]> {
  return Object.fromEntries(Object.entries(messages).map(([id, tokens]) => [id, lengthened(tokens)]));
}

mkdirSync('words/pseudo', { recursive: true });
for (const name of ['child.json', 'grown-up.json']) {
  const { messages } = JSON.parse(readFileSync(`words/en/${name}`, 'utf8'));
  writeFileSync(`words/pseudo/${name}`, JSON.stringify({ messages: allLengthened(messages) }));
  const compiled = Object.entries<Token[]>(messages).filter(([english]) => english.includes('{'));
  writeFileSync(`words/en/${name}`, JSON.stringify({ messages: Object.fromEntries(compiled) }));
}
