import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openOffice } from './support/office';
import { listenOnLoopback, type TallyState } from './support/stand-in-tally';
import { BUILT_IN_GROUPS, errorReply, SAMPLE_SHEET, sheetReply, UNKNOWN_REQUEST } from './support/tally-replies';

describe('sync', () => {
  it("posts today's sheet and prints its figures", async () => {
    const { sync, company, tally } = await openOffice();
    const { code, out, warned } = await sync();
    expect([code, warned]).toEqual([0, []]);
    expect(tally.sheetsAsked).toEqual([{ company: 'Sample Traders', from: '20240401', to: '20260510' }]);
    expect(await company.shown()).toMatchObject({
      asOf: '2026-05-10',
      currentAssets: 5000,
      fixedAssets: 8000,
      currentLiabilities: 2000,
      loans: 3000,
      otherLiabilities: 1000,
      netWorth: 7000,
    });
    expect(out).toMatch(/as of 10 May 2026[^]*Working capital +3,000.00[^]*Net worth +7,000.00$/);
  });

  it("sends back the company's name exactly as Tally listed it", async () => {
    const name = ' किराना & Sons\' <"Store"> \r\n';
    const { sync, tally } = await openOffice({ companies: [{ name }] });
    expect((await sync('--tally-company', 'किराना & SONS\' <"store">')).code).toBe(0);
    expect(tally.sheetsAsked[0].company).toBe(name);
  });

  it("posts a sheet that does not balance, and names the gap and the user's own groups", async () => {
    const { sync, company } = await openOffice({
      groups: [...BUILT_IN_GROUPS, { name: 'Gold', debit: true }],
      rows: [...SAMPLE_SHEET, ['Gold', '-100.10']],
    });
    const { out } = await sync();
    expect(await company.shown()).toMatchObject({ fixedAssets: 8100.1 });
    expect(out).toContain('Your own group "Gold" is counted under Fixed assets');
    expect(out).toContain('two sides differ by 100.10');
  });

  it.each([
    ['behind', 'America/Toronto', '2026-05-10T01:00:00Z', '2026-05-09', ['20260509']],
    ['ahead of', 'Pacific/Auckland', '2026-05-10T15:00:00Z', '2026-05-10', ['20260511', '20260510']],
  ])("dates the sheet by the day that was read, on a PC %s the company's day", async (_, pcZone, now, asOf, asked) => {
    const { sync, company, tally } = await openOffice({ pcZone, now });
    expect((await sync()).code).toBe(0);
    expect(tally.sheetsAsked.map(({ to }) => to)).toEqual(asked);
    expect(await company.shown()).toMatchObject({ asOf });
  });
});

describe('sync --dry-run', () => {
  it('shows each row and where it goes, needs no secret, and posts nothing', async () => {
    const { run, tally, company } = await openOffice();
    vi.stubEnv('INSIGHTS_SECRET', undefined);
    const { code, out } = await run(['sync', '--dry-run', '--tally', tally.url, '--tally-company', 'Sample Traders']);
    expect([code, await company.shown()]).toEqual([0, null]);
    expect(out).toMatch(/Suspense A\/c +1,000.00 Cr +-> Other liabilities/);
    expect(out).toMatch(/Current Assets +5,000.00 Dr +-> Current assets/);
    expect(out).toMatch(/Capital Account .* Equity, not posted/);
  });

  it('still shows the rows when one is unknown', async () => {
    const { sync } = await openOffice({ rows: [...SAMPLE_SHEET, ['Mystery', '5']] });
    const { code, out } = await sync('--dry-run');
    expect(code).toBe(1);
    expect(out).toMatch(/Mystery .* unknown$/);
  });
});

describe('a failed sync posts nothing and gives one line with the cause and the cure', () => {
  async function expectRefusal(office, line: RegExp, ...flags: string[]) {
    const { code, out, warned } = await office.sync(...flags);
    office.server.switches.offline = false;
    expect(warned).toEqual([expect.stringMatching(line)]);
    expect([code, out, await office.company.shown()]).toEqual([1, '', null]);
  }

  const whole = sheetReply(SAMPLE_SHEET);

  it.each<[string, Partial<TallyState>, RegExp]>([
    ['the company is not open', { companies: [{ name: 'Sample' }] }, /not open in Tally \(open: "Sample"\). Open it/],
    ['no company is open', { companies: [] }, /open: none/],
    ['an error comes inside HTTP 200', { sheetReply: errorReply('No such report') }, /"No such report". Check/],
    ['the request is unknown', { sheetReply: UNKNOWN_REQUEST }, /Unknown Request/],
    ['the envelope is empty', { sheetReply: '<ENVELOPE></ENVELOPE>' }, /an empty reply. Check/],
    ['every amount is empty', { rows: [['Current Assets', '']] }, /has no amounts. Check/],
    ['the closing tag is missing', { sheetReply: whole.replace('</ENVELOPE>', '') }, /cut off.* sync again/],
    ['the line drops', { sheetReply: (reply) => reply.write('<\0', () => reply.destroy()) }, /cut off/],
    ['the reply is oversized', { sheetReply: (reply) => reply.end(Buffer.alloc(33 * 2 ** 20)) }, /over 32 MB/],
    ['another program has the port', { sheetReply: (reply) => reply.writeHead(404).end() }, /not Tally's \(HTTP 404/],
    ['an amount is unreadable', { rows: [['Current Assets', '$5 @ 83']] }, /"\$5 @ 83" of "Current Assets" is not/],
    ['a row is unknown', { rows: [...SAMPLE_SHEET, ['Mystery', '5']] }, /where to put "Mystery".*"overrides"/],
  ])('when %s', async (_, books, line) => expectRefusal(await openOffice(books), line));

  it('when Tally is not running', async () => {
    const office = await openOffice();
    await office.tally.close();
    await expectRefusal(office, /Tally is not answering at .* Open Tally/);
  });

  it('when the secret was replaced', async () => {
    const office = await openOffice();
    await office.company.newSecret();
    await expectRefusal(office, /does not accept this secret.* create a new secret/);
  });

  it('when no secret is given', async () => {
    const office = await openOffice();
    vi.stubEnv('INSIGHTS_SECRET', undefined);
    await expectRefusal(office, /^INSIGHTS_SECRET is missing or wrong. Give the connector secret/);
  });

  it('when the network is down', async () => {
    const office = await openOffice();
    office.server.switches.offline = true;
    await expectRefusal(office, /cannot be reached. Check this PC's network/);
  });

  it("when the PC's date is far ahead", async () => {
    const office = await openOffice();
    vi.setSystemTime('2027-05-10T06:30:00Z');
    await expectRefusal(office, /in the future. Correct this PC's date/);
  });

  it.each([
    [200, /did not answer as a Business Insights server/],
    [307, /did not answer as a Business Insights server/],
    [502, /busy or down .* later/],
  ])('when something else answers for the server with HTTP %i', async (status, line) => {
    const office = await openOffice();
    const proxy = await listenOnLoopback((request, reply) =>
      reply.writeHead(status, { location: office.server.url + request.url }).end('<p>Sign in to the Wi-Fi</p>'),
    );
    onTestFinished(proxy.close);
    await expectRefusal(office, line, '--server', proxy.url);
  });
});
