import { describe, expect, it } from 'vitest';
import { previewImport } from './preview';
import { readImport } from './readImport';

const readRows = (collection, lines) => readImport(collection, Buffer.from(lines.join('\r\n'))).rows;
const readInputs = (collection, lines) => readRows(collection, lines).map((row) => row.input);
const previewLines = (collection, lines, existingLines) =>
  previewImport(collection, readRows(collection, lines), existingLines ? readInputs(collection, existingLines) : []);
const listOutcomes = (...parameters) => previewLines(...parameters).map(({ outcome }) => outcome);

describe('a client', () => {
  const expected = {
    name: 'Siân Park',
    email: 'sian@example.com',
    phone: '07700900123',
    address: '2 Chapel Row, Leeds',
    postcode: 'LS12 3HD',
    isPrivate: true,
  };

  it.each(
    Object.entries({
      'Excel, with a byte-order mark and a dropped zero': [
        '\ufeffClient name,E-mail,Tel,Address,Town,Post Code',
        ' Siân Park ,Sian@Example.com,7700900123,2 Chapel Row,Leeds,ls123hd',
        ',,,,,',
        '=====',
      ],
      'Excel, with semicolons': [
        'sep=;',
        'Name;Surname;Email;Mobile;Address',
        'Siân;Park;sian@example.com;="07700900123";2 Chapel Row, Leeds LS12 3HD',
      ],
      Xero: [
        '*ContactName,AccountNumber,EmailAddress,FirstName,LastName,POAddressLine1,POCity,POPostalCode,SAAddressLine1,SAPostalCode,PhoneNumber,MobileNumber',
        'Siân Park,P1,sian@example.com,Huw,Jones,2 Chapel Row,Leeds,LS12 3HD,9 Park View,LS8 2JL,07700900123',
      ],
      QuickBooks: [
        'Name,Company name,Street Address,City,State,Country,Zip,Phone,Email',
        'Siân Park,,2 Chapel Row,Leeds,,UK,LS12 3HD,07700900123,sian@example.com',
      ],
      'a QuickBooks report': [
        'Customer Contact List',
        '',
        ',Customer,Phone Numbers,Email,Billing Address',
        ',Siân Park,Phone: 07700900123 Mobile: 07700900999,"sian@example.com, huw@example.com","2 Chapel Row\nLeeds\nLS12 3HD\nUK"',
      ],
      Google: [
        'First Name,Last Name,Organization Name,E-mail 1 - Value,Phone 1 - Value,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Postal Code',
        'Siân,Park,,sian@example.com ::: s@example.org,\u202a07700900123\u202c ::: 01134960000,"2 Chapel Row\nLeeds\nLS12 3HD\nGB",2 Chapel Row,Leeds,LS12 3HD',
      ],
      Outlook: [
        'First Name,Last Name,Company,Business Street,Business Postal Code,Home Street,Home City,Home Postal Code,Home Phone,Mobile Phone,E-mail Address',
        'Siân,Park,,,,2 Chapel Row,Leeds,LS12 3HD,01134960000,07700900123,Siân Park <sian@example.com>',
      ],
      'desktop Outlook, whose Private column is a visibility flag': [
        'First Name,Last Name,Home Street,Home City,Home Postal Code,Mobile Phone,E-mail Address,Private,Sensitivity',
        'Siân,Park,2 Chapel Row,Leeds,LS12 3HD,07700900123,sian@example.com,False,Normal',
      ],
      'Google in Outlook format, which repeats the address whole': [
        'First Name,Last Name,E-mail Address,Other Phone,Home Address,Home Street,Home City,Home Postal Code',
        'Siân,Park,sian@example.com,07700900123,"2 Chapel Row\nLeeds LS12 3HD\nGB",2 Chapel Row,Leeds,LS12 3HD',
      ],
      'Google, with the mobile as the second number': [
        'First Name,Last Name,E-mail 1 - Value,Phone 1 - Value,Phone 2 - Value,Address 1 - Formatted',
        'Siân,Park,sian@example.com,01134960000,07700900123,"2 Chapel Row\nLeeds LS12 3HD"',
      ],
    }),
  )('is read from %s', (_source, lines) => expect(readInputs('clients', lines)).toMatchObject([expected]));

  it.each([
    ['a company column', ['Name,Company', 'Jo Reid,Calder Homes']],
    ['a limited company name', ['Name', 'Calder Homes Ltd.']],
    ['a type column', ['Name,Type', 'Jo Reid,Commercial']],
  ])('is a business given %s', (_name, lines) => expect(readInputs('clients', lines)[0].isPrivate).toBe(false));
});

describe('a price', () => {
  it.each(
    Object.entries({
      Excel: ['Description,"Rate (£, ex VAT)"', 'Tower,"£1,250.50"'],
      'Excel, with decimal commas': ['Name;Price', 'Tower;1.250,5'],
      Xero: [
        '*ItemCode,ItemName,PurchasesUnitPrice,SalesDescription,SalesUnitPrice',
        'T1,Tower,900.0000,Up to 6 m,1250.5000',
      ],
      QuickBooks: [
        'Product/Service Name,Sales Description,Sales Price / Rate,Purchase Cost',
        'Tower,Up to 6 m,1250.5,900',
      ],
    }),
  )('is read from %s', (_source, lines) => {
    expect(readInputs('prices', lines)).toMatchObject([{ name: 'Tower', unit: 'item', unitPence: 125_050 }]);
  });

  it.each([
    ['per m²', 'squareMetre'],
    ['Sq. m', 'squareMetre'],
    ['M3', 'cubicMetre'],
    ['hrs', 'hour'],
    ['/week', 'week'],
  ])('takes the unit %j as %s', (text, expected) => {
    expect(readInputs('prices', ['Name,Unit,Price', `Rate,${text},1`])[0].unit).toBe(expected);
  });
});

describe('a row error', () => {
  it('is given for a price that includes VAT', () => {
    const [row] = readRows('prices', ['Name,Sales Price / Rate,Price/Rate Includes Tax', 'Tower,120,Yes']);
    expect(row.error).toMatch(/includes VAT/);
  });

  it.each([
    ['clients', 'Jo,jo.example.com,,', /“jo.example.com”: Enter an e-mail address/],
    ['clients', 'Jo,,4.47701E+11,', /shortened this phone number/],
    ['clients', ',jo@example.com,,', /client’s name/],
    ['clients', 'Reid, Jo,,,', /more cells than there are headings/],
    ['clients', 'SiÃ¢n,,,', /garbled/],
    ['prices', 'Tower,each,POA', /“POA” is not a price/],
    ['prices', 'Tower,each,1.250', /“1.250” is not a price/],
    ['prices', 'Tower,each,"12,50"', /“12,50” is not a price/],
    ['prices', 'Tower,each,1.25E+03', /may have rounded/],
    ['prices', 'Tower,each,-5', /negative/],
    ['prices', 'Tower,each,', /no price/],
    ['prices', 'Tower,day,5', /“day” is not a unit/],
    ['prices', 'Total,,500', /total or a note/],
  ])('in %s names the cause for %j', (collection, line, expected) => {
    const [header, validLine] =
      collection === 'clients' ? ['Name,Email,Phone,Postcode', 'Ann,,,LS6 2QF'] : ['Name,Unit,Price', 'Ties,each,5'];
    expect(readRows(collection, [header, validLine, '', line, validLine])[1]).toMatchObject({
      rowNumber: 4,
      error: expect.stringMatching(expected),
    });
  });

  it('marks a report footer', () => {
    expect(readRows('clients', ['Name,Postcode', 'Ann,LS6 2QF', '', 'Friday 8 January 2027'])[1].error).toMatch(/note/);
  });
});

describe('a file error', () => {
  it.each([
    ['Windows-1252', Buffer.from('Name,Price\nTower,£5', 'latin1'), /CSV UTF-8/],
    ['UTF-16', Buffer.from('Name,Price\nTower,5', 'utf16le'), /CSV UTF-8/],
    ['an empty file', '', /empty/],
    ['no header', 'Tower,5', /Put “Name”/],
    ['prices that include VAT', 'Name,Price inc VAT\nTower,6', /before VAT/],
    ['two price columns', 'Name,Price,Price\nTower,5,6', /Two columns/],
    ['an unclosed quote', 'Name,Price\nTies,1\n"Tower,5\nLadder,2', /Row 3 .* quotation mark/],
    ['too many rows', `Name,Price${'\nTower,5'.repeat(501)}`, /501 rows and the limit is 500/],
    ['too many bytes', Buffer.alloc(5 * 1024 * 1024 + 1), /over 5 MB/],
  ])('names the cause for %s', (_name, content, expected) => {
    expect(() => readImport('prices', Buffer.from(content))).toThrow(expected);
  });
});

describe('the preview', () => {
  it('skips a stored client whose name is spelt differently', () => {
    expect(listOutcomes('clients', ['Name', 'PARK AND SONS LIMITED'], ['Name', 'Park & Sons Ltd.'])).toEqual([
      'duplicate',
    ]);
  });

  it('keeps namesakes apart and skips a repeated row', () => {
    const lines = ['Name,Postcode', 'John Smith,LS6 2QF', 'John Smith,WF1 4DR', 'John Smith,ls62qf'];
    expect(listOutcomes('clients', lines)).toEqual(['add', 'add', 'duplicate']);
  });

  it('makes one client of two contacts at one company', () => {
    const lines = ['Company,Email', 'Calder Homes,jo@example.com', 'Calder Homes,bo@example.com'];
    expect(listOutcomes('clients', lines)).toEqual(['add', 'duplicate']);
  });

  it('shows the old and new price of a stored rate', () => {
    expect(previewLines('prices', ['Name,Price', 'Ties,6'], ['Name,Price', 'Ties,5'])).toMatchObject([
      { outcome: 'update', detail: '£6.00 each (was £5.00 each)' },
    ]);
  });

  it('rejects a second price for one rate', () => {
    expect(listOutcomes('prices', ['Name,Price', 'Ties,6', 'Ties,7'])).toEqual(['add', 'error']);
  });
});
