import { withoutBankCodes } from '../merchants.js';
import {
  isOtherParty,
  isPlainName,
  isTerminalName,
  leadingName,
  NAME_BREAK,
  withoutEnding,
  withoutFullStop,
} from './names.js';
import { namesLeftOver } from './namesLeftOver.js';
import { AMOUNT_MARK } from './sentences.js';
import { findWords, isWord, says } from './vocabulary.js';

// Banks write "Co., Ltd." as "カ)".
const JAPANESE_CLAUSE_END =
  /[、(「【】|]|(?<!カ)\)|として|により|¤[をがの]?|(?<=カード|デビット|ペイ|残高|決済)で|(?<=口座)から/;
const JAPANESE_NAME =
  /^[\sに]*(.+?)」?(?:さん|様)?(?:(?:にて|から|より|で|に|へ)(?:の|お?支払|ご?利用|送|返金|入金|振|受け|決済|カード|\s*$)|のご?(?:利用)?[料代]金)/;
// The same particles follow a card, an account or a time.
const JAPANESE_MEANS =
  /^(.*(カード|デビット|口座(から)?|残高|振替|決済|払い|ペイ|Pay|預金|アプリ)|iD|QUICPay|海外|国内|ネット|オンライン|[\d\s/:年月日時分]*)$/;
const JAPANESE_GRAMMAR = /^[をがのでに分]|[はがをのにで]$|を|ください|で[す\d]|ま[すし]|[える]る$/;

// The "do" of "Banco do Brasil" leads to no one.
const BANK_OF = /\b(banco|banque|banca|caja|caixa) $/i;

const namesAfter = (kind, sentences) =>
  sentences.flatMap((sentence) =>
    findWords(kind, sentence)
      .filter(({ start }) => !BANK_OF.test(sentence.slice(0, start)))
      .map(({ end }) => leadingName(sentence.slice(end))),
  );

/** "Merchant: Quarry Street Dental" */
const labelledNames = (sentences) =>
  sentences.flatMap((sentence) =>
    findWords('label', sentence).map(({ end }) => {
      const value = /^(?: ?[:】\]]|-) ?(.*)/.exec(sentence.slice(end))?.[1] ?? '';
      return withoutFullStop(
        withoutBankCodes(value)
          .replace(/\s\S+ ?:.*|【.*/, '')
          .split(NAME_BREAK)[0],
      );
    }),
  );

/** "Priya sent you £20" */
const subjects = (sentences) =>
  sentences.flatMap((sentence) =>
    ['did', 'spent', 'received', 'refunded']
      .flatMap((kind) => findWords(kind, sentence))
      .map(({ start }) => sentence.slice(0, start).split(NAME_BREAK).at(-1))
      .filter((before) => before.endsWith(' '))
      .map((before) => before.replace(/^[^\p{L}\d]+/u, '').trim())
      .filter((before) => before === leadingName(before) && isPlainName(before)),
  );

/** Japanese marks the other party with a particle after the name. */
const namesBeforeParticles = (sentences) =>
  sentences
    .flatMap((sentence) => sentence.split(JAPANESE_CLAUSE_END))
    .map((clause) => JAPANESE_NAME.exec(clause)?.[1].trim() ?? '')
    .filter((name) => !JAPANESE_MEANS.test(name));

/** "Card payment: £4.20, Wren & Whistle" */
const namesBesideAmount = ([sentence]) =>
  sentence
    // A sentence's first word has a capital whatever it is.
    .replace(/^[\p{Lu}][\p{Ll}']* (?=¤.*[\p{L}!])/u, '')
    .split(NAME_BREAK)
    .map((part) => withoutEnding(withoutFullStop(part)))
    .filter(
      (part) => part.length > 2 && part === leadingName(part) && !JAPANESE_GRAMMAR.test(part) && isPlainName(part),
    );

/** "Your $9.99 Soundwave membership was billed" */
const namesInPassing = ([sentence]) =>
  says('spent', sentence)
    ? [...namesAfter('paying', [sentence]), ...sentence.split(AMOUNT_MARK).slice(1).map(leadingName)].filter(
        (name) => /^\p{Lu}/u.test(name) && isPlainName(name),
      )
    : [];

/** Beside a bare "$12" or "Charged $12", the name has a line of its own. */
const namesBelow = ([sentence, next = '']) =>
  sentence === AMOUNT_MARK || isWord('spent', sentence.replace(AMOUNT_MARK, '').trim())
    ? namesBesideAmount([next]).filter((name) => !says('bank', name))
    : [];

/** Who was paid, or who paid, or null. The surest wording is tried first. */
export function findParty(sentences, isIncoming) {
  const prepositions = isIncoming ? ['from', 'at', 'by'] : ['at', 'to', 'by', 'from'];
  const [actors, beside] = [subjects(sentences), namesBesideAmount(sentences)];
  const name = [
    ...labelledNames(sentences),
    ...namesAfter(prepositions[0], sentences),
    ...(isIncoming ? actors : []),
    ...namesAfter(prepositions[1], sentences),
    ...actors,
    ...prepositions.slice(2).flatMap((kind) => namesAfter(kind, sentences)),
    ...namesBeforeParticles(sentences),
    ...beside,
    ...[...sentences, ...namesAfter('paying', sentences.slice(0, 1))].filter(isTerminalName),
    ...namesInPassing(sentences),
    ...namesBelow(sentences),
    ...namesLeftOver(sentences[0]),
  ].find((each) => isOtherParty(each) && !isWord('bank', each));
  if (!name) return null;

  // The "de" of "Sanne de Wit" is no preposition.
  const isLonger = (whole) => whole.endsWith(` ${name}`) && whole.split(' ').length > name.split(' ').length + 1;
  return withoutBankCodes([...actors, ...beside].find(isLonger) ?? name);
}
