import type { VaultSummary } from '../../../../src/lib/assistant/vaultSummary';
import { isRankCode } from '../../../../src/lib/seaService/ranks';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import type { PhraseTable, Vocabulary } from '../vocabulary/vocabulary';
import type { Meaning, MeaningKind } from './term';
import { tokenizePhrase, tokenizeText } from './tokenizeText';

export interface TrieNode {
  /** The meanings of the phrase that ends at this node. */
  meanings: Meaning[];
  children: Map<string, TrieNode>;
}

/** A trie of phrases, with one edge per token. */
export interface Lexicon {
  root: TrieNode;
  /** Every token of every phrase, for spelling correction. */
  tokens: Set<string>;
  /** A fallback's phrase applies only where no other lexicon has one of the same length. */
  isFallback: boolean;
}

// A number or a single letter does not identify a name.
const NAME_WORD_PATTERN = /^\D{2,}$/;

function createNode(): TrieNode {
  return { meanings: [], children: new Map() };
}

function addPhrase(lexicon: Lexicon, tokens: readonly string[], meaning: Meaning): void {
  let node = lexicon.root;
  for (const token of tokens) {
    const child = node.children.get(token) ?? createNode();
    node.children.set(token, child);
    lexicon.tokens.add(token);
    node = child;
  }
  node.meanings.push(meaning);
}

export function buildLexicon(...vocabularies: Vocabulary[]): Lexicon {
  const lexicon: Lexicon = { root: createNode(), tokens: new Set(), isFallback: false };

  function addPhrases(phrases: readonly string[], meaning: Meaning) {
    for (const phrase of phrases) addPhrase(lexicon, tokenizePhrase(phrase), meaning);
  }

  function addTable(kind: MeaningKind, table: PhraseTable<string> = {}) {
    for (const [value, phrases = ''] of Object.entries(table)) {
      addPhrases(splitPhrases(phrases), { kind, value });
    }
  }

  function addSequence(kind: 'number' | 'month', sequence = '') {
    for (const [index, spellings] of splitPhrases(sequence).entries()) {
      addPhrases(spellings.split('/'), { kind, value: index + 1 });
    }
  }

  for (const vocabulary of vocabularies) {
    addTable('concept', vocabulary.concepts);
    addTable('catalogueId', vocabulary.documents);
    addTable('category', vocabulary.categories);
    addTable('rank', vocabulary.ranks);
    addTable('vesselType', vocabulary.vesselTypes);
    addTable('country', vocabulary.countries);
    addSequence('number', vocabulary.numbers);
    addSequence('month', vocabulary.months);
    addPhrases(vocabulary.stopWords?.match(/\S+/g) ?? [], { kind: 'concept', value: 'stopWord' });
  }
  return lexicon;
}

/** Indexes the user's own ranks, and their document and vessel names both whole and by word. */
export function buildVaultLexicon({ documents, voyages }: VaultSummary): Lexicon {
  const lexicon: Lexicon = { root: createNode(), tokens: new Set(), isFallback: true };

  function addNames(kind: 'documentName' | 'vesselName', names: readonly string[]) {
    for (const name of new Set(names)) {
      const tokens = tokenizeText(name);
      addPhrase(lexicon, tokens, { kind, value: name });
      for (const [index, token] of tokens.entries()) {
        // A Chinese or Burmese word has at least two syllables.
        const tokenCount = /[\p{Script=Han}\p{Script=Myanmar}]/u.test(token) ? 2 : 1;
        const word = tokens.slice(index, index + tokenCount);
        if (word.length === tokenCount && NAME_WORD_PATTERN.test(word.join(''))) {
          addPhrase(lexicon, word, { kind, value: name });
        }
      }
    }
  }

  const documentNames = documents.map(({ name }) => name);
  const vesselNames = voyages.map(({ vesselName }) => vesselName);
  addNames('documentName', documentNames);
  addNames('vesselName', vesselNames);
  for (const rank of new Set(voyages.map((voyage) => voyage.rank))) {
    if (!isRankCode(rank)) addPhrase(lexicon, tokenizeText(rank), { kind: 'rank', value: rank });
  }
  return lexicon;
}
