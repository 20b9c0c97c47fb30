import { distance } from 'fastest-levenshtein';

// A key tolerates one OCR error for each of these lengths that it reaches.
const EDIT_LENGTH_THRESHOLDS = [9, 11, 22];

/** A match with `n` edits contains at least one of `n + 1` pieces of the key unchanged. */
function findApproximateStarts(text: string, key: string, maxEditCount: number): Set<number> {
  const startIndexes = new Set<number>();
  const pieceLength = key.length / (maxEditCount + 1);
  for (let pieceIndex = 0; pieceIndex <= maxEditCount; pieceIndex++) {
    const offset = Math.round(pieceIndex * pieceLength);
    const piece = key.slice(offset, Math.round((pieceIndex + 1) * pieceLength));
    for (let index = text.indexOf(piece); index >= 0; index = text.indexOf(piece, index + 1)) {
      for (let shift = -maxEditCount; shift <= maxEditCount; shift++) {
        startIndexes.add(Math.max(0, index - offset + shift));
      }
    }
  }
  return startIndexes;
}

/** Yields each range of `text` that is within the tolerated edit distance of `key`. */
export function* findApproximateRanges(text: string, key: string) {
  const maxEditCount = EDIT_LENGTH_THRESHOLDS.filter((length) => key.length >= length).length;
  for (const start of findApproximateStarts(text, key, maxEditCount)) {
    if (distance(text.slice(start, start + key.length), key) > 2 * maxEditCount) continue;
    const maxEnd = Math.min(text.length, start + key.length + maxEditCount);
    for (let end = start + key.length - maxEditCount; end <= maxEnd; end++) {
      const editCount = distance(text.slice(start, end), key);
      // Without this, "certified" would match "certified on".
      const lacksEnding = end - start < key.length - 1 && key.startsWith(text.slice(start, end));
      if (editCount <= maxEditCount && !lacksEnding) yield { start, end, editCount };
    }
  }
}
