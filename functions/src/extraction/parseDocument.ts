import { confirmAbbreviatedDates } from './labels/confirmAbbreviatedDates';
import { findLabels, type Label, type SubjectMatch } from './labels/findLabels';
import { MAX_NUMBER_PREFIX_LENGTH } from './labels/findLabelSubject';
import { linkLabels, type Link, type Value } from './labels/linkLabels';
import { buildTextBlocks, type TextBlock } from './layout/buildTextBlocks';
import { isOverlapping, listLineSpans, type Span } from './layout/span';
import type { TextPage } from './textLine';
import { findAbbreviatedDates } from './values/findAbbreviatedDates';
import { findDateValues, type DateValue } from './values/findDateValues';
import { findDurations, type Duration } from './values/findDurations';
import { findIdentifiers, type IdentifierValue } from './values/findIdentifiers';
import { findUnlimitedValues, type UnlimitedValue } from './values/findUnlimitedValues';
import { parseMrz, type Mrz } from './values/parseMrz';

/** The labels and values on a document's pages, before any of them is selected as a field. */
export interface ParsedDocument {
  blocks: TextBlock[];
  /** From the top of the first page to the bottom of the last. */
  lines: Span[];
  labels: Label[];
  subjects: SubjectMatch[];
  dates: DateValue[];
  durations: Duration[];
  identifiers: IdentifierValue[];
  unlimitedValues: UnlimitedValue[];
  links: Map<Value, Link>;
  mrz: Mrz | null;
}

/** Detects an abbreviation such as "COC" in "COC 0041877". */
function mayStartIdentifier({ role, text }: Label): boolean {
  return (
    role === 'impliedNumber' && text.length <= MAX_NUMBER_PREFIX_LENGTH && !/[a-z]$/.test(text)
  );
}

export function parseDocument(pages: TextPage[]): ParsedDocument {
  const blocks = pages.flatMap(buildTextBlocks);
  const lines = listLineSpans(blocks);
  const fullDates = blocks.flatMap(findDateValues);
  const unlimitedValues = findUnlimitedValues(blocks);
  const { labels, subjects } = findLabels(blocks, [...fullDates, ...unlimitedValues]);
  const mrzLines = lines.filter(({ text }) => text.includes('<'));
  const explicitLabels = labels.filter((label) => !mayStartIdentifier(label));
  const possibleIdentifiers = blocks.flatMap((block) =>
    findIdentifiers(block, [...fullDates, ...explicitLabels, ...mrzLines]),
  );
  const abbreviatedDates = confirmAbbreviatedDates(blocks.flatMap(findAbbreviatedDates), labels, [
    ...fullDates,
    ...possibleIdentifiers,
    ...unlimitedValues,
  ]);
  const dates = [...fullDates, ...abbreviatedDates];
  const identifiers = possibleIdentifiers.filter(
    (value) => !abbreviatedDates.some((date) => isOverlapping(date, value)),
  );
  const durations = blocks
    .flatMap(findDurations)
    .filter((duration) => !dates.some((date) => isOverlapping(date, duration)));
  const links = linkLabels(labels, [...dates, ...identifiers, ...unlimitedValues]);
  const mrz = parseMrz(lines.map(({ text }) => text));
  return {
    blocks,
    lines,
    labels,
    subjects,
    dates,
    durations,
    identifiers,
    unlimitedValues,
    links,
    mrz,
  };
}
