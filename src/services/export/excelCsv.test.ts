import { encodeExcelCsv, formatTextCell } from './excelCsv';

describe('formatTextCell', () => {
  it.each(['', 'hq-hal-2', 'Café "Noord"; hal, 2', 'DC-400', '02:4C:57:10:A1:3F', 'fe80::1'])(
    'leaves %p as it is',
    (text) => {
      expect(formatTextCell(text)).toBe(text);
    },
  );

  it.each([
    ['=1+1', "'=1+1"],
    ['+31 site', "'+31 site"],
    ['-1 basement', "'-1 basement"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['＝1+1', "'＝1+1"],
    ['\t\r =1+1', "'=1+1"],
    ['="3.10"', `'="3.10"`],
  ])('escapes the formula %p', (text, expected) => {
    expect(formatTextCell(text)).toBe(expected);
  });

  it.each([
    '192.168.100.200',
    '3.8.2',
    '3.10',
    '00:11:22:33:44:55',
    '1e5',
    '007',
    '1-2',
    'mrt-12',
    'March 2027',
    '9 am',
    'WAAR',
    '#N/A',
  ])('writes the convertible value %p as a string literal', (text) => {
    expect(formatTextCell(text)).toBe(`="${text}"`);
  });

  it('doubles the quotes that would end a string literal', () => {
    expect(formatTextCell('1"&2&"3')).toBe('="1""&2&""3"');
  });

  it('replaces tabs and line breaks', () => {
    expect(formatTextCell('Head\toffice\r\n=1+1')).toBe('Head office =1+1');
  });
});

describe('encodeExcelCsv', () => {
  it('writes quoted, tab-separated UTF-16LE with a byte order mark', () => {
    const content = encodeExcelCsv([
      ['Entrée', '門🚪'],
      ['a,b;c', '="3.10"'],
    ]);

    expect(Buffer.from(content).toString('utf16le')).toBe(
      '\uFEFF"Entrée"\t"門🚪"\r\n"a,b;c"\t"=""3.10"""',
    );
  });
});
