const UNREAD_FIELDS = {
  name: null,
  category: null,
  number: null,
  issuer: null,
  issueDate: null,
  expiryDate: null,
  noExpiry: null,
};

/** Each of `fields` has confidence 0.9 unless `fieldConfidence` overrides it. */
export function buildExtractionResult(
  fields = {},
  { fieldConfidence = {}, ambiguousFields = [] } = {},
) {
  const confidenceEntries = Object.keys(fields).map((name) => [name, fieldConfidence[name] ?? 0.9]);
  const confidences = confidenceEntries.map(([, confidence]) => confidence);
  return {
    fields: { ...UNREAD_FIELDS, ...fields },
    fieldConfidence: Object.fromEntries(confidenceEntries),
    ambiguousFields,
    confidence: confidences.length > 0 ? Math.min(...confidences) : 0,
  };
}
