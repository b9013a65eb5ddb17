import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type * as FieldModule from '@/components/ui/Field';
import { goTo, leaveFor, openApp, press, seedOwner, typePin } from '../support/app';
import { localization, phone } from '../support/phone';
import { server } from '../support/server';

const mockFieldsDrawn: string[] = [];
jest.mock('@/components/ui/Field', () => {
  const real = jest.requireActual<typeof FieldModule>('@/components/ui/Field');
  return {
    ...real,
    Field(props: FieldModule.FieldProps) {
      mockFieldsDrawn.push(props.label);
      return real.Field(props);
    },
  };
});

const TODAY = '2026-05-10';
let shop: Awaited<ReturnType<typeof seedOwner>>;

beforeEach(async () => {
  shop = await seedOwner();
});

const input = (label: string) => screen.getByLabelText(label);
const type = (label: string, text: string) => fireEvent.changeText(input(label), text);
const total = (label: string) => within(screen.getByTestId(`total ${label}`));

async function openEditor(user = shop.owner) {
  await openApp(user, { company: shop.company, route: 'Record', params: { date: TODAY } });
  await screen.findByLabelText('Retail');
}

const onRecord = () => shop.owner.ok('GET', shop.company.dayPath(TODAY));
const expectOnRecord = (fields: Record<string, unknown>) =>
  waitFor(async () => expect(await onRecord()).toMatchObject(fields));

test('amount fields have a decimal keypad, whose Next key moves on in order', async () => {
  await openEditor();
  const order = [
    'Retail',
    'Wholesale',
    'Returns',
    'Direct costs',
    'Operating expenses',
    'Consumption',
    'Interest',
    'Depreciation',
    'Taxes paid',
    'Note',
  ];
  const focus = jest.mocked(input('Retail').parent!.instance.focus);
  for (const label of order.slice(0, -1)) {
    expect(input(label).props).toMatchObject({ keyboardType: 'decimal-pad', returnKeyType: 'next' });
    fireEvent(input(label), 'submitEditing');
  }
  expect(focus.mock.contexts.map((field: any) => field.props['aria-label'])).toEqual(order.slice(1));
});

test('a keystroke updates the totals, and draws no field but its own', async () => {
  await openEditor();
  type('Retail', '1');
  type('Direct costs', '400');
  mockFieldsDrawn.length = 0;
  type('Retail', '11,23,000.5');
  expect(mockFieldsDrawn).toEqual(['Retail']);
  expect(total('Gross sales').getByText('₹11,23,000.50')).toBeTruthy();
  expect(total('Profit before tax').getByText('₹11,22,600.50')).toBeTruthy();
});

test('an ambiguous amount and an empty day are refused, never guessed', async () => {
  await openEditor();
  await press('Save draft');
  await screen.findByText('Enter an amount, or choose No trading.');

  fireEvent(input('Retail'), 'focus');
  type('Retail', '3,9');
  await press('Save draft');
  await screen.findByText('Correct the marked field first.');
  expect(screen.getByText('Enter an amount such as 1250.50.')).toBeTruthy();
  expect(total('Gross sales').getByText('–')).toBeTruthy();
  expect(await shop.owner.status('GET', shop.company.dayPath(TODAY))).toBe(404);
});

test('a phone with a decimal comma types its own mark', async () => {
  const locales = jest
    .spyOn(localization, 'getLocales')
    .mockReturnValue([{ languageTag: 'de-DE', decimalSeparator: ',' }]);
  await shop.company.save(TODAY, 12.5);
  await openEditor();
  expect(input('Retail').props.value).toBe('12,50');
  type('Retail', '1.200,75');
  await press('Save draft');
  await expectOnRecord({ salesByCategory: { Retail: 1200.75 } });
  locales.mockRestore();
});

test('an extra zero and returns above sales are queried, and still save', async () => {
  for (const day of [7, 8, 9]) await shop.company.close(`2026-05-0${day}`, 1000);
  await openEditor();
  type('Retail', '10000');
  type('Returns', '10001');
  await screen.findByText('Usually about ₹1,000. Is this right?');
  expect(screen.getByText('Returns are more than the sales.')).toBeTruthy();
  await press('Save draft');
  await expectOnRecord({ salesByCategory: { Retail: 10000 }, returns: 10001 });
});

test('costs are copied from the last day that had any, into blank fields alone', async () => {
  await shop.company.close('2026-05-08', {
    salesByCategory: { Retail: 900 },
    directCost: 400,
    interest: 12.5,
    tax: 70,
  });
  await shop.company.close('2026-05-09', 0);
  await openEditor();
  type('Direct costs', '450');
  await press('Copy costs from the last day');
  expect(['Direct costs', 'Interest', 'Taxes paid'].map((label) => input(label).props.value)).toEqual([
    '450',
    '12.50',
    '',
  ]);
});

test('"No trading today" makes a day of zeros', async () => {
  await openEditor();
  await press('No trading today');
  await press('Close record');
  await expectOnRecord({ status: 'closed', salesByCategory: { Retail: 0, Wholesale: 0 }, note: 'No trading' });
});

test('a disk that refuses is shown, nothing is sent, and the figures stay for another try', async () => {
  await openEditor(await shop.company.addMember('entry'));
  type('Retail', '750');
  const setItem = jest.mocked(AsyncStorage.setItem);
  const write = setItem.getMockImplementation()!;
  setItem.mockImplementation(() => Promise.reject(new Error('The disk is full')));
  await press('Submit for closing');
  await screen.findByText(/could not store the day/);
  setItem.mockImplementation(write);
  expect(await shop.owner.status('GET', shop.company.dayPath(TODAY))).toBe(404);

  await press('Submit for closing');
  await expectOnRecord({ salesByCategory: { Retail: 750 }, submittedAt: expect.any(String) });
});

test("typing survives the lock, and someone else's save in the meantime is shown beside it", async () => {
  await openEditor(await shop.company.addMember('entry'));
  type('Retail', '750');
  await shop.company.save(TODAY, 900);
  leaveFor(6);
  await typePin();
  await screen.findByText('Demo Owner saved this day while you were typing');
  expect(input('Retail').props.value).toBe('750');
});

test('what was typed for a day that has since been closed stays readable', async () => {
  await openEditor(await shop.company.addMember('entry'));
  type('Retail', '750');
  await press('Close');
  await shop.company.close(TODAY, 900);
  await goTo('Record', { date: TODAY });
  expect(await screen.findByLabelText('Retail, Yours ₹750, On record ₹900')).toBeTruthy();
});

test("a phone an hour fast stamps its save by the server's clock", async () => {
  phone.clockErrorMs = 3_600_000;
  await openEditor();
  server.switches.offline = true;
  type('Retail', '100');
  await press('Save draft');
  await screen.findByText('1 day waiting to upload');

  // The server caps an edit time at its own, so the upload has to come later than the phone's wrong hour.
  leaveFor(120);
  server.switches.offline = false;
  await expectOnRecord({ updatedAt: expect.stringMatching(/^2026-05-10T06:/) });
});

test("a clerk cannot delete someone else's draft", async () => {
  await shop.company.save(TODAY, 900);
  await openEditor(await shop.company.addMember('entry'));
  expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
});
