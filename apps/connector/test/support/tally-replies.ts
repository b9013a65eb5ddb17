// Replies in the shape that TallyPrime gives, quirks included, for made-up companies.

export interface CompanyFixture {
  name: string;
  guid?: string;
  booksFrom?: string;
  educational?: boolean;
}

export interface GroupFixture {
  name: string;
  reservedName?: string;
  parent?: string;
  revenue?: boolean;
  debit?: boolean;
}

/** A row's name, and its amount as Tally writes it: debits negative, nil empty. */
export type RowFixture = [name: string, amount: string];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&apos;' };
const escape = (text: string) => text.replace(/[&<>"'\r\n]/g, (mark) => ENTITIES[mark] ?? `&#${mark.charCodeAt(0)};`);
const lines = (...parts: string[]) => parts.join('\r\n');
const logical = (tag: string, value?: boolean) =>
  value === undefined ? '' : `<${tag} TYPE="Logical">${value ? 'Yes' : 'No'}</${tag}>`;

function collectionReply(rows: string[]) {
  return lines(
    '<ENVELOPE>',
    ' <HEADER><VERSION>1</VERSION><STATUS>1</STATUS></HEADER>',
    ' <BODY>',
    '  <DESC><CMPINFO><COMPANY>0</COMPANY><GROUP>0</GROUP></CMPINFO></DESC>',
    '  <DATA><COLLECTION>',
    ...rows,
    '  </COLLECTION></DATA>',
    ' </BODY>',
    '</ENVELOPE>',
    '',
  );
}

export function companiesReply(companies: CompanyFixture[]) {
  return collectionReply(
    companies.map(({ name, guid = `guid of ${name}`, booksFrom = '20240401', educational }) =>
      lines(
        `<COMPANY NAME="${escape(name)}" RESERVEDNAME="">`,
        ` <BOOKSFROM TYPE="Date">${booksFrom}</BOOKSFROM>`,
        ` <GUID TYPE="String">${escape(guid)}</GUID>`,
        logical('EDUMODE', educational),
        '</COMPANY>',
      ),
    ),
  );
}

export function groupsReply(groups: GroupFixture[]) {
  return collectionReply(
    groups.map(({ name, reservedName = '', parent, revenue = false, debit }) =>
      lines(
        `<GROUP NAME="${escape(name)}" RESERVEDNAME="${escape(reservedName)}">`,
        ` <PARENT TYPE="String">${parent ? escape(parent) : '&#4; Primary'}</PARENT>`,
        ` <RESERVENAME TYPE="String">${escape(name)}</RESERVENAME>`,
        ` <PARENTSTRUCTURE TYPE="String">\u0003${escape(name)}\u0003</PARENTSTRUCTURE>`,
        logical('ISREVENUE', revenue),
        logical('ISDEEMEDPOSITIVE', debit),
        '</GROUP>',
      ),
    ),
  );
}

export function sheetReply(rows: RowFixture[]) {
  const parts = rows.flatMap(([name, amount]) => [
    ` <BSNAME><DSPACCNAME><DSPDISPNAME>${escape(name)}</DSPDISPNAME></DSPACCNAME></BSNAME>`,
    ` <BSAMT><BSSUBAMT></BSSUBAMT><BSMAINAMT>${escape(amount)}</BSMAINAMT></BSAMT>`,
  ]);
  return lines('<ENVELOPE>', ...parts, '</ENVELOPE>', '');
}

export function errorReply(message: string) {
  const body = `<BODY><DATA><LINEERROR>${escape(message)}</LINEERROR></DATA></BODY>`;
  return `<ENVELOPE><HEADER><VERSION>1</VERSION><STATUS>0</STATUS></HEADER>${body}</ENVELOPE>`;
}

export const UNKNOWN_REQUEST = '<RESPONSE>Unknown Request, cannot be processed</RESPONSE>';

export const BUILT_IN_GROUPS: GroupFixture[] = [
  ...[
    'Branch / Divisions',
    'Capital Account',
    'Current Assets',
    'Current Liabilities',
    'Fixed Assets',
    'Investments',
    'Loans (Liability)',
    'Misc. Expenses (ASSET)',
    'Suspense A/c',
  ].map((name) => ({ name, reservedName: name })),
  { name: 'Duties & Taxes', reservedName: 'Duties & Taxes', parent: 'Current Liabilities' },
  { name: 'Sales Accounts', reservedName: 'Sales Accounts', revenue: true },
];

/** Working capital 3,000, total assets 13,000, net worth 7,000. */
export const SAMPLE_SHEET: RowFixture[] = [
  ['Capital Account', '6000.00'],
  ['Loans (Liability)', '3000.00'],
  ['Current Liabilities', '2000.00'],
  ['Suspense A/c', '1000.00'],
  ['Profit & Loss A/c', '1000.00'],
  ['Fixed Assets', '-8000.00'],
  ['Investments', ''],
  ['Current Assets', '-5000.00'],
];
