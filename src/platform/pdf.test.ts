import { createPdfFileName } from './pdf';

describe('createPdfFileName', () => {
  it.each([
    ['Quote 12 A&B <Peças> S/A', 'Quote 12 A&B Peças S A.pdf'],
    ['../../secret', 'secret.pdf'],
    ['50% #1?', '50 1.pdf'],
    ['///', 'document.pdf'],
  ])('turns %j into %j', (title, expected) => {
    expect(createPdfFileName(title)).toBe(expected);
  });

  it('stays within 255 bytes', () => {
    const fileName = createPdfFileName('🔧'.repeat(200));

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
