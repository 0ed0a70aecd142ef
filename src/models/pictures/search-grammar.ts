import { msg } from '../words';

// What the picture search needs to know about a language. Nobody sees these lists, and a translator
// writes the language's own in their place. Items are parted by spaces. Case and accents never matter.

/**
 * For translators: do not translate. List your language's articles, possessives, prepositions and empty verbs
 * ("put", "go", "take") in the forms that parents type. They find no picture beside a more telling word.
 */
export const FILLERS = msg(
  'a an and or the my your his her their some to on off in into out up down of for with at before after put go get have do take say use see time turn wear bring find give keep',
);

/**
 * For translators: do not translate. List the endings (-s) and beginnings (un-) that a word can lose and still
 * mean the same picture: plurals, common verb endings, and attached articles, prepositions and pronouns.
 * "-ies=y" puts "y" in the ending's place. A word loses at most one of each, so list joined ones too.
 */
export const AFFIXES = msg('-s -es -ies=y -ies=ie -ing -ing=e -ed -ed=e');

/**
 * For translators: do not translate. List letters that people type in two ways, anywhere in a word, as
 * one=other: "ß=ss ae=a oe=o ue=u" in German, "œ=oe" in French, "ة=ه ى=ي" in Arabic. Accents, vowel marks,
 * hamza on a letter and tatweel are ignored already. Keep the English if there are none.
 */
export const SPELLINGS = msg('iser=izer colour=color');

/**
 * For translators: do not translate. List words that would find the wrong picture without their ending, as
 * "glasses" are not more than one "glass". Keep the English if there are none.
 */
export const WHOLE_WORDS = msg('glasses shorts tights');
