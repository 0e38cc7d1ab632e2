import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.js';
import { previewImport, selectDetails } from '../support/customer-imports.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const HEADER = 'Name,Email,Phone,Country';
const EFUA = {
  name: 'Efua Mensah',
  email: 'efua@example.com',
  phone: '+233241234567',
  country: 'GH',
};
const EFUA_ROW = 'Efua Mensah,efua@example.com,0241234567,GH';

async function requestPreview(content: string | Buffer) {
  return (await previewImport(await createOwner(server), content)).body;
}

describe('a file that gives the same customer as the clean one', () => {
  it.each([
    ['clean', `${HEADER}\n${EFUA_ROW}\n`],
    ['carriage returns', `${HEADER}\r${EFUA_ROW}\r`],
    ['tabs', `${HEADER}\n${EFUA_ROW}`.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${`${HEADER}\n${EFUA_ROW}`.replaceAll(',', ';')}`],
    ['a title that is also a heading', `Customer,,,\n\n${HEADER}\n${EFUA_ROW}`],
    [
      'spaces and quotes',
      ` Name , Email , Phone , Country \n "Efua  Mensah" , EFUA@example.com , "024 123 4567", gh`,
    ],
    [
      'other headings in another order',
      'COUNTRY*,Mobile No.,E-mail address,Full name\nGhana,0241234567,efua@example.com,Efua Mensah',
    ],
    [
      'first and last names',
      'Last Name,First Name,Email,Phone,Country\nMensah,Efua,efua@example.com,0241234567,GHA',
    ],
    [
      'name and surname',
      'Name,Surname,Email,Phone,Country\nEfua,Mensah,efua@example.com,0241234567,GH',
    ],
    [
      'French headings',
      'Nom;Prénom;Courriel;Téléphone;Pays\nMensah;Efua;efua@example.com;0241234567;Ghana',
    ],
    [
      'Google Contacts',
      'First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nEfua,Mensah,Accra Cotton,* Home,efua@example.com ::: work@example.com,Mobile,+233 24 123 4567',
    ],
    [
      'Outlook',
      'First Name,Last Name,E-mail Address,Home Phone,Mobile Phone,Business Country/Region\nEfua,Mensah,efua@example.com,,024 123 4567,Ghana',
    ],
    ['a lost leading zero', `${HEADER}\nEfua Mensah,efua@example.com,241234567,GH`],
    ['a lost plus sign', `${HEADER}\nEfua Mensah,efua@example.com,233241234567,GH`],
    ['a phone saved as a decimal', `${HEADER}\nEfua Mensah,efua@example.com,241234567.0,GH`],
    ['a phone saved as a formula', `${HEADER}\nEfua Mensah,efua@example.com,="0241234567",GH`],
    [
      'a country taken from the phone',
      `${HEADER}\nEfua Mensah,efua@example.com,00233241234567,N/A`,
    ],
    [
      'an email with a display name',
      `${HEADER}\nEfua Mensah,Efua <efua@example.com>,0241234567,GH`,
    ],
    [
      'invisible characters',
      `${HEADER}\nEfua\u00a0Mensah,efua@example.com\u200b,\u202a0241234567\u202c,GH`,
    ],
  ])('%s', async (_description, content) => {
    const preview = await requestPreview(content);

    expect(preview.addedRows.map(selectDetails)).toEqual([EFUA]);
    expect(preview.rejectedRows).toEqual([]);
  });

  it('a byte order mark, semicolons, CRLF, a title, empty rows and a comma in the name', async () => {
    const preview = await requestPreview(
      '\ufeffOur customers;;;\r\n\r\nName;E-Mail;Phone;Country\r\n;;;\r\nMensah, Efua;efua@example.com;0241234567;GH\r\n\r\n',
    );

    expect(preview.addedRows).toEqual([{ ...EFUA, name: 'Mensah, Efua', rowNumber: 5 }]);
  });
});

describe('a rejected row', () => {
  it.each([
    [',efua@example.com,,', 'name is missing'],
    [`${'a'.repeat(101)},,,`, 'longer than 100'],
    ['Ol?y?nk?,,,NG', 'Letters in the name were lost'],
    ['Efua,efua@example,,', '“efua@example” isn’t one valid email'],
    ['Efua,,2.35E+12,', 'shortened the phone number to “2.35E+12”'],
    ['Efua,,0911 000 012,', 'valid phone number for Nigeria'],
    ['Efua,,,Gana', 'which country “Gana”'],
    ['Efua,,,Congo', 'which country “Congo”'],
    ['Mensah, Efua,efua@example.com,0241234567,GH', 'more cells than there are headings'],
    ['Efua;efua@example.com;;GH', 'all in one cell'],
    ['"Efua,,,\nAda",,,', 'stray quotation mark'],
    [HEADER, 'repeats the headings'],
    ['Total: 1,,,', 'a total or a note'],
    ['-----', 'a total or a note'],
  ])('%s', async (row, reason) => {
    const preview = await requestPreview(`${HEADER}\n${row}`);

    expect(preview.rejectedRows).toMatchObject([
      { rowNumber: 2, reason: expect.stringContaining(reason) },
    ]);
  });

  it('is numbered as a spreadsheet shows it', async () => {
    const preview = await requestPreview(
      'Customers\n\nName,Notes,Email\nAda,"two\nlines",\n\n,,\nEfua,,efua',
    );

    expect(preview.rejectedRows).toMatchObject([{ rowNumber: 7 }]);
  });
});

describe('a refused file', () => {
  it.each([
    ['Windows-1252', Buffer.from('Name\nAdèle', 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from('\ufeffName\nAda', 'utf16le'), 'CSV UTF-8'],
    ['UTF-16 without a byte order mark', Buffer.from('Name\nAda', 'utf16le'), 'CSV UTF-8'],
    ['no content', '', 'is empty'],
    ['no headings', EFUA_ROW, 'couldn’t find a Name column'],
    ['only headings', HEADER, 'no customers'],
    [
      'an unclosed quotation mark',
      `${HEADER}\n\n"${EFUA_ROW}\n${EFUA_ROW}`,
      'Row 3 has a quotation mark',
    ],
    ['10,001 rows', `Name\n${'Ada\n'.repeat(10_001)}`, 'more than 10,000 rows'],
    ['one byte over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'larger than 5 MB'],
  ])('%s', async (_description, content, message) => {
    expect(await requestPreview(content)).toMatchObject({
      status: 422,
      detail: expect.stringContaining(message),
    });
  });
});

it('joins the lines of a name that has a line break', async () => {
  const preview = await requestPreview(`${HEADER}\n"Mensah,\nEfua",,,`);

  expect(preview.addedRows).toMatchObject([{ name: 'Mensah, Efua' }]);
});

it('reads NA as Namibia', async () => {
  expect((await requestPreview('Name,Country\nNdapewa,NA')).addedRows).toMatchObject([
    { country: 'NA' },
  ]);
});

it('uses the business’s country for a row without one', async () => {
  expect((await requestPreview('Name\nAda')).addedRows).toMatchObject([{ country: 'NG' }]);
});

it('names the columns whose data is left out', async () => {
  expect((await requestPreview('Name,City,Fax\nAda,Lagos,')).ignoredHeadings).toEqual(['City']);
});
