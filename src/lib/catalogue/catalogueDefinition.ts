import type { DocumentCategory } from '../documents/documentFields';

export interface CatalogueDefinition {
  /** The international (English) name, as crewing agencies and port authorities use it. */
  title: string;
  category: DocumentCategory;
  /** An alias matches a name that contains all of its words, in any order. */
  aliases: readonly string[];
  /** Unspecific aliases, such as "Medical", that apply only when no entry's `aliases` match. */
  fallbackAliases?: readonly string[];
  /** Matches the names of unrelated documents that contain an alias. */
  excludedNamePattern?: RegExp;
  /** The interval between refresher courses; absent when none is required. */
  refresherYears?: number;
}

export type CatalogueDefinitions = Record<string, CatalogueDefinition>;
