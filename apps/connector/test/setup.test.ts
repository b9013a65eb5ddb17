import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { runConnector } from './support/connector-process';
import { openOffice } from './support/office';
import { SAMPLE_SHEET } from './support/tally-replies';

describe('setup', () => {
  it('lists the open companies, posts nothing, and lets a bare sync work', async () => {
    const { setUp, run, company, tally } = await openOffice();
    expect((await setUp()).out).toContain('1. Other Books\n  2. Sample Traders');
    expect(await company.shown()).toBeNull();
    vi.stubEnv('INSIGHTS_SECRET', undefined);
    expect((await run(['sync'])).code).toBe(0);
    expect(tally.sheetsAsked).toMatchObject([{ company: 'Sample Traders' }]);
    expect(await company.shown()).toMatchObject({ netWorth: 7000 });
  });

  it.skipIf(process.platform === 'win32')('saves the settings for this user alone', async () => {
    const { setUp, settings } = await openOffice();
    await setUp();
    expect([settings, path.dirname(settings)].map((file) => fs.statSync(file).mode & 0o777)).toEqual([0o600, 0o700]);
  });

  it('asks again after a bad answer', async () => {
    const { run, server, company, tally } = await openOffice();
    const answers = ['example', server.url, '', company.id, 'a b', company.secret, tally.url, '', '0', '3', '1.5', '2'];
    const { code, warned } = await run(['setup'], answers);
    expect([code, warned.length, warned.at(-1)]).toEqual([0, 7, 'Type a number from 1 to 2.']);
  });

  it('keeps the working settings when the new secret is wrong', async () => {
    const { setUp, run, company } = await openOffice();
    await setUp();
    const { code, warned } = await setUp({ ...company, secret: 'mistyped' });
    expect([code, warned]).toEqual([1, [expect.stringContaining('does not accept this secret')]]);
    expect((await run(['sync'])).code).toBe(0);
  });

  it('syncs several companies, or the one named, and goes on past one that fails', async () => {
    const { setUp, run, addCompany, company, tally } = await openOffice();
    const other = await addCompany('Other Shop');
    await setUp(other, '1');
    await setUp();
    tally.state.companies.shift();
    const { code, warned } = await run(['sync']);
    expect([code, warned]).toEqual([1, [expect.stringContaining('"Other Books" is not open')]]);
    expect([await other.shown(), await company.shown()]).toMatchObject([null, { netWorth: 7000 }]);
    expect((await run(['sync', '--company', company.id])).code).toBe(0);
    expect((await run(['sync', '--company', 'another'])).warned[0]).toContain('"another" is not set up');
  });

  it('works as a program, with pasted answers, and keeps a failure to one line', async () => {
    const { server, company, tally, settings } = await openOffice({ companies: [{ name: 'Two\r\nLines' }] });
    const typed = [server.url, company.id, company.secret, tally.url, '1', ''].join('\r\n');
    expect(await runConnector(['setup', '--settings', settings], { typed })).toMatchObject({ code: 0 });
    await tally.close();
    const { code, errors } = await runConnector(['sync', '--settings', settings]);
    expect([code, errors]).toEqual([1, expect.stringMatching(/^Not synced: "Two Lines". Tally is not answering.*\n$/)]);
  });
});

describe('the settings', () => {
  it('place a row by an override, which outlasts a new secret and applies with flags too', async () => {
    const { setUp, run, sync, editSettings, company } = await openOffice({ rows: [...SAMPLE_SHEET, ['Mystery', '5']] });
    await setUp();
    editSettings((saved) => (saved.companies[0].overrides = { mystery: 'loans' }));
    expect((await sync()).code).toBe(0);
    await setUp({ ...company, secret: await company.newSecret() });
    expect((await run(['sync'])).code).toBe(0);
    expect(await company.shown()).toMatchObject({ loans: 3005 });
  });

  it.each([
    [{ overrides: { Investments: 'assets' } }, /companies.0.overrides.Investments.*Use one of currentAssets/],
    [{ override: {} }, /companies.0.*"override"/],
  ])('are refused with the place of the mistake in %j', async (mistake, line) => {
    const { setUp, run, editSettings } = await openOffice();
    await setUp();
    editSettings((saved) => Object.assign(saved.companies[0], mistake));
    expect(await run(['sync'])).toMatchObject({ code: 1, warned: [expect.stringMatching(line)] });
  });

  it("are read after Notepad's byte-order mark, and are neither quoted nor overwritten when broken", async () => {
    const { setUp, run, settings, company } = await openOffice();
    await setUp();
    const saved = fs.readFileSync(settings, 'utf8');
    fs.writeFileSync(settings, `\uFEFF${saved}`);
    expect((await run(['sync'])).code).toBe(0);
    const broken = saved.replace(`"${company.secret}`, company.secret);
    fs.writeFileSync(settings, broken);
    expect((await setUp()).warned).toEqual([expect.stringMatching(/settings.json is not valid JSON. Check its/)]);
    expect(fs.readFileSync(settings, 'utf8')).toBe(broken);
  });

  it('are asked for when there are none', async () => {
    const { run } = await openOffice();
    for (const command of ['sync', 'watch'])
      expect(await run([command])).toMatchObject({
        code: 1,
        warned: [expect.stringContaining('insights-tally setup')],
      });
  });
});
