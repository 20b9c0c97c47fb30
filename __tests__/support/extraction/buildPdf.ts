// Text detection time is proportional to the page's area, so the page fits only four lines.
const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 140;

// No password matches these hashes, including the empty one that a reader tries first.
const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION_ENTRY = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >>`;

function serializeStream(dictionaryEntries, content) {
  return `<< ${dictionaryEntries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Builds a one-page PDF in which `/Resource` names `resourceObject`. */
function buildPdf(pageContent, resourceType, resourceObject, trailerEntries = '') {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}] /Contents 4 0 R
      /Resources << /${resourceType} << /Resource 5 0 R >> >> >>`,
    serializeStream('', pageContent),
    resourceObject,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  return Buffer.from(
    `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}

export function buildTextPdf(lines, { isEncrypted = false } = {}) {
  return buildPdf(
    `BT /Resource 13 Tf 30 TL 60 ${PAGE_HEIGHT} Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`,
    'Font',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    isEncrypted ? ENCRYPTION_ENTRY : '',
  );
}

export function buildScannedPdf(jpegBytes, { width, height }) {
  const imageEntries = `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
  return buildPdf(
    `${PAGE_WIDTH} 0 0 ${PAGE_HEIGHT} 0 0 cm /Resource Do`,
    'XObject',
    serializeStream(imageEntries, jpegBytes.toString('latin1')),
  );
}
