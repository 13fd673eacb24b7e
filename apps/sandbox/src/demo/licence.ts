/** A one-page PDF that says what it is. Viewers rebuild the cross-reference table that it lacks. */
export function demoLicence(): Buffer {
  const drawing = [
    '20 20 380 555 re S',
    'BT /F 22 Tf 60 480 Td (Business registration) Tj',
    '/F 14 Tf 0 -40 Td (DEMO DATA. This is not a real licence.) Tj ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ].map((body, index) => `${index + 1} 0 obj\n${body}\nendobj\n`);

  return Buffer.from(`%PDF-1.4\n${objects.join('')}trailer\n<< /Root 1 0 R >>\n%%EOF\n`);
}
