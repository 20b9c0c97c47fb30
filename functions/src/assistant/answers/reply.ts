import { LIST_ITEM_PREFIX, MAX_MESSAGE_LENGTH } from '../../../../src/lib/assistant/chatMessage';
import type { VaultSummary } from '../../../../src/lib/assistant/vaultSummary';
import type { IsoDate } from '../../../../src/lib/dates/isoDate';
import type { Translate, Translator } from '../../../../src/lib/localization/createTranslator';
import type { ParsedQuestion } from '../parsing/question';

export interface AnswerContext extends Translator {
  question: ParsedQuestion;
  vault: VaultSummary;
  currentDate: IsoDate;
}

export interface ReplyList {
  heading?: string;
  items: readonly string[];
}

/** Paragraphs and lists. `false`, an empty paragraph and a list without items are omitted. */
export type Reply = (string | ReplyList | false)[];

const MAX_LIST_ITEM_COUNT = 40;

export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  // No space follows the Chinese full stop.
  return sentences.filter(Boolean).join(' ').replaceAll('。 ', '。');
}

function formatList({ heading, items }: ReplyList, maxItemCount: number, t: Translate): string {
  if (items.length === 0) return '';
  const omittedCount = items.length - maxItemCount;
  const lines = [
    heading,
    ...items.slice(0, maxItemCount).map((item) => LIST_ITEM_PREFIX + item),
    omittedCount > 0 && t('answers.moreItems', { count: omittedCount }),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Shortens the lists of `reply` until the text fits in `MAX_MESSAGE_LENGTH` characters. */
export function formatReply(reply: Reply, t: Translate): string {
  function formatParts(maxItemCount: number): string {
    return reply
      .map((part) => (typeof part === 'object' ? formatList(part, maxItemCount, t) : part))
      .filter(Boolean)
      .join('\n\n');
  }

  let maxItemCount = MAX_LIST_ITEM_COUNT;
  while (maxItemCount > 1 && formatParts(maxItemCount).length > MAX_MESSAGE_LENGTH) {
    maxItemCount -= 1;
  }
  return truncateMessage(formatParts(maxItemCount));
}

/** Ends `text` with an ellipsis at `MAX_MESSAGE_LENGTH` characters if it is longer. */
export function truncateMessage(text: string): string {
  if (text.length <= MAX_MESSAGE_LENGTH) return text;
  return `${text.slice(0, MAX_MESSAGE_LENGTH - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
