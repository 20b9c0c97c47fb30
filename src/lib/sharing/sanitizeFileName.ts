// At 4 UTF-8 bytes each, this leaves room for a suffix within the 255-byte file name limit.
const MAX_CODE_POINT_COUNT = 60;

// Path and URI syntax, controls, unpaired surrogates and bidirectional formatting characters.
// Zero-width joiners are retained, because Sinhala and Bengali spelling depends on them.
const UNSAFE_CHARACTER_PATTERN =
  /[<>:"/\\|?*#%\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const OUTER_DOTS_AND_SPACES_PATTERN = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/**
 * Converts `text` to a base name that is valid on Android, iOS, Windows, macOS and Linux.
 * Returns an empty string when `text` has no usable character.
 */
export function sanitizeFileName(text: string): string {
  const safeText = text
    .normalize('NFC')
    .replace(/\//g, '-')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ');
  return [...safeText]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES_PATTERN, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
}
