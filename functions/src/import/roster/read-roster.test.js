import { writeXlsx } from 'hucre/xlsx';
import { describe, expect, test } from 'vitest';

import { csv, file, HEADER, longRoster, rehearse } from '../../../../tests/support/import-files.js';
import { previewOf } from '../preview.js';
import { parseDegrees } from './degrees.js';
import { sheetExtent } from './sheet-extent.js';

const ROW = '007,José,Núñez,1985-03-04';
const JOSE = { recordNo: '007', firstName: 'José', lastName: 'Núñez', dob: '1985-03-04' };
const workbook = async (...sheets) => file(await writeXlsx({ sheets }), 'roster.xlsx');

describe('a roster as spreadsheets save it', () => {
  test.each(
    Object.entries({
      'a byte-order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
      'semicolons under a title with commas': `Clients, north, east, 2027\n\n${`${HEADER}\n${ROW}`.replaceAll(',', ';')}`,
      tabs: `${HEADER}\n${ROW}`.replaceAll(',', '\t'),
      'blank rows and a repeated header': `${HEADER}\n,,,\n\n${HEADER}\n${ROW}\n , ,,\n`,
      'other headings in another order': 'DOB, SURNAME ,first_name*,Record #\n3/4/1985,Núñez,José,007',
      'decomposed accents and padding': `${HEADER}\n 007 ,\u00a0José,Núñez\u200b,4-Mar-85`.normalize('NFD'),
      'a formula that guards the zeros': `${HEADER}\n"=""007""",José,Núñez,03/04/1985 00:00`,
    }),
  )('%s', async (_, text) => {
    const { stored, faults } = await rehearse(file(text));

    expect(stored.clients).toMatchObject([JOSE]);
    expect(faults).toEqual([]);
  });

  test('a workbook keeps zeros that only its format shows, and only its first roster sheet is read', async () => {
    const cells = new Map([
      ['2,0', { value: 7, style: { numFmt: '000' } }],
      ['2,3', { value: new Date('1985-03-04'), style: { numFmt: 'dd/mm/yyyy' } }],
    ]);
    const { stored, faults } = await rehearse(
      await workbook(
        { name: 'Read me', rows: [['Ask Dana']] },
        { name: 'Clients', rows: [['Roster'], HEADER.split(','), [7, 'José', 'Núñez', null]], cells },
        { name: 'Discharged', rows: [HEADER.split(','), ['8', 'Al', 'Ray', '1950-01-01']] },
      ),
    );

    expect(stored.clients).toMatchObject([JOSE]);
    expect(faults).toEqual(['otherSheet']);
  });

  test('a column that is not needed is named and its cells go nowhere', async () => {
    const plan = await rehearse(csv(`${HEADER},SSN`, `${ROW},999-11-2222`));

    expect(previewOf(plan).ignoredColumns).toEqual(['SSN']);
    expect(JSON.stringify(plan)).not.toContain('999-11');
  });

  test.each(['-94.73', '−94,73', '94.73° W', 'w94.73', '(94.73)', '94.73-', '-9.473E+01'])('%s is west', (text) => {
    expect(parseDegrees(text)).toEqual({ value: -94.73 });
  });

  test.each(['-94.73 E', `94°43'52"W`, 'about 94', '(94'])('%s is not read as degrees', (text) => {
    expect(parseDegrees(text)).toEqual({ cause: 'notANumber' });
  });
});

describe('day and month', () => {
  test.each([
    [['3/4/1985', '1/2/1990'], ['1985-03-04', '1990-01-02'], []],
    [['3/4/1985', '25/2/1990'], ['1985-04-03', '1990-02-25'], []],
    [['3/4/1985', '25/2/1990', '2/25/1990'], ['1990-02-25', '1990-02-25'], ['2 badValue']],
    [['3/4/1985', '31/31/1990'], ['1985-03-04'], ['3 badValue']],
    [['03.04.1985', '1990-01-02'], ['1990-01-02'], ['2 badValue']],
  ])('%j', async (dates, expected, problems) => {
    const { stored, faults } = await rehearse(csv(HEADER, ...dates.map((date, n) => `${n},A${n},B,${date}`)));

    expect(stored.clients.map(({ dob }) => dob)).toEqual(expected);
    expect(faults).toEqual(problems);
  });

  test('a heading may state the order', async () => {
    const { stored } = await rehearse(csv(`${HEADER} (DD/MM/YYYY)`, '1,A,B,3/4/1985'));

    expect(stored.clients[0].dob).toBe('1985-04-03');
  });
});

describe('problems', () => {
  test('a fault in a required cell costs the row, which is numbered as the spreadsheet numbers it', async () => {
    const rows = [
      '',
      '1,,B,1980-01-01',
      '2,A,B,2/30/1980',
      '3,A,B,2030-01-01',
      '1.2E+11,A,B,1980-01-01',
      '4,A,B,31110',
    ];
    const { stored, faults } = await rehearse(
      csv(HEADER, ...rows, '5,A,B, Jr,1980-01-01', ROW, '007,Al,Ray,1950-01-01'),
    );

    expect(faults).toEqual([
      '3 missing',
      '4 badValue',
      '5 futureBirth',
      '6 rounded',
      '7 dayNumber',
      '8 extraCells',
      '10 repeatedNumber',
    ]);
    expect(stored.clients).toMatchObject([JOSE]);
  });

  test.each([
    [',39,,,', 'oneCoordinate'],
    [',-94.7,38.9,,', 'noSuchPlace'],
    [',0,0,,', 'noSuchPlace'],
    [',,,7/1,n/a', 'badValue'],
    [',,,7/1/2027,6/30/2026', 'waiverBackwards'],
  ])('%s costs only its value', async (cells, code) => {
    const { stored, faults } = await rehearse(
      csv(`${HEADER},Address,Lat,Lng,Waiver start,Waiver end`, `${ROW},${cells}`),
    );

    expect(faults).toEqual([`2 ${code}`]);
    expect(stored).toEqual({ clients: [{ ...JOSE, id: expect.any(String), programIds: [] }] });
  });

  test.each([
    ['empty', ''],
    ['empty', HEADER],
    ['missingColumns', 'Name,Age\nAl,70'],
    ['repeatedColumn', `${HEADER},MRN\n${ROW},8`],
    ['strayQuote', `${HEADER}\n1,"Al,Ray,1950-01-01\n${ROW}`],
    ['notUtf8', Buffer.from(`${HEADER}\n${ROW}`, 'latin1')],
    ['oldWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['damagedWorkbook', Buffer.from('504b03041400', 'hex')],
    ['unknownFormat', '<Patient xmlns="http://hl7.org/fhir"/>'],
  ])('%s costs the file', async (code, content) => {
    expect(await rehearse(file(content))).toMatchObject({ faults: [code], writes: [] });
  });
});

describe('limits', () => {
  test('they apply to the files together', async () => {
    const half = file(Buffer.alloc(10 * 1024 * 1024 + 1));

    await expect(rehearse([half, half])).rejects.toThrow('tooLarge');
    await expect(rehearse([longRoster(20_000), longRoster(1)])).rejects.toThrow('tooMany');
  }, 60_000);

  test.each([
    ['one far down', [{ name: 'A', rows: [['x']], cells: new Map([['1048575,18', { value: 'x' }]]) }]],
    ['one far across and down', [{ name: 'A', rows: [['x']], cells: new Map([['999,16383', { value: 'x' }]]) }]],
  ])('a small workbook is refused for a stray cell: %s', async (_, sheets) => {
    expect((await rehearse(await workbook(...sheets))).faults).toEqual(['spansTooFar']);
  });

  test('cells without references count toward the extent of a sheet', () => {
    expect(sheetExtent('<cols/><x:row r="900"><x:c/><x:c r="AA900"/><x:c/></x:row><row><c/></row>')).toEqual({
      rows: 901,
      columns: 28,
    });
  });

  test('a client with more than 50 locations is refused', async () => {
    const places = (length) => csv(`${HEADER},Lat,Lng`, ...Array.from({ length }, (_, n) => `${ROW},${n + 1},-83`));

    expect((await rehearse(places(50))).stored.locations).toHaveLength(50);
    expect(await rehearse(places(51))).toMatchObject({ faults: ['2 listTooLong'], writes: [] });
  });

  test('a workbook is refused if it unpacks to too much, or to more than it states', async () => {
    const { bytes } = await workbook({ name: 'Clients', rows: [HEADER.split(','), ROW.split(',')] });
    const statedSize = bytes.lastIndexOf('504b0102', 'hex') + 24;

    bytes.writeUInt32LE(2 ** 30, statedSize);
    expect((await rehearse(file(bytes))).faults).toEqual(['unpacksTooLarge']);
    bytes.writeUInt32LE(10, statedSize);
    expect((await rehearse(file(bytes))).faults).toEqual(['damagedWorkbook']);
  });
});
