import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { goTo, openApp, press, restart, seedOwner, typePin } from '../support/app';
import { server } from '../support/server';

const chart = () => screen.findByLabelText(/^Total sales, .* closed days?\./);
const seeInReadout = (content: string | RegExp) =>
  waitFor(() => within(screen.getByTestId('readout')).getByText(content));

async function openTrends() {
  const { owner, company } = await seedOwner();
  await company.close('2026-04-11', { salesByCategory: { Retail: 100, Wholesale: 300 } });
  await company.save('2026-05-09', 999);
  await company.close('2026-05-10', { salesByCategory: { Retail: 1000, Wholesale: 500 } });
  await openApp(owner, { company, route: 'Trends' });
  await seeInReadout('₹1,900');
  return company;
}

test('a screen reader hears a summary, and steps a day at a time', async () => {
  await openTrends();
  const step = async (actionName: string) =>
    fireEvent(await chart(), 'accessibilityAction', { nativeEvent: { actionName } });
  expect(await chart()).toHaveAccessibleName(/11 Apr – 10 May 2026: ₹1,900 in 2 closed days\. Best day Sunday/);

  await step('decrement');
  const today = 'Sunday, 10 May 2026: total ₹1,500. Retail ₹1,000 67%, Wholesale ₹500 33%.';
  expect(await chart()).toHaveAccessibilityValue({ text: today });
  await step('decrement');
  expect(await chart()).toHaveAccessibilityValue({ text: 'Saturday, 9 May 2026: Draft, not closed.' });
  await step('increment');
  await step('increment');
  expect(await chart()).toHaveAccessibilityValue({ text: today });
});

test('a tap and a drag pick the nearest day, also past the edges', async () => {
  await openTrends();
  const tap = await waitFor(() => getByGestureTestId('chart tap'));
  act(() => fireGestureHandler(tap, [{ x: 0 }]));
  await seeInReadout('₹400');
  act(() => fireGestureHandler(getByGestureTestId('chart drag'), [{ x: 100 }, { x: 200 }, { x: 5000 }]));
  await seeInReadout('₹1,500');
  expect(screen.getByRole('button', { name: 'Open record' })).toBeOnTheScreen();
});

test('the next day, offline, the chart opens from the cache under its own dates', async () => {
  await openTrends();
  server.switches.offline = true;
  server.setNow('2026-05-11T06:30:00Z');
  await restart();
  await typePin();
  await screen.findByRole('tab', { name: 'Dashboard' });
  await goTo('Trends');
  await seeInReadout('₹1,900');
  expect(screen.getByText('11 Apr – 10 May 2026')).toBeOnTheScreen();
  expect(await screen.findByText(/^Last updated 10 May 2026/)).toBeOnTheScreen();
});

test("the dashboard's card hides its figures with the rest", async () => {
  const { owner, company } = await seedOwner();
  await company.close('2026-05-10', 1234);
  await openApp(owner, { company });
  await screen.findByRole('button', { name: 'Sales trends, ₹1,234 in 30 days' });
  await press('Hide figures');
  expect(await screen.findByRole('button', { name: 'Sales trends' })).not.toHaveTextContent(/₹/);
});

test('the monthly report pairs the two years on a switch', async () => {
  const { owner, company } = await seedOwner();
  await company.close('2025-04-15', { salesByCategory: {}, operatingExpense: 30 });
  await company.close('2026-04-15', { salesByCategory: {}, operatingExpense: 45 });
  await openApp(owner, { company, route: 'Home', params: { screen: 'Reports' } });
  fireEvent(await screen.findByLabelText('Compare with FY 2025-26'), 'valueChange', true);
  expect(await screen.findByLabelText('Apr, FY 2025-26 ₹30, FY 2026-27 ₹45')).toBeOnTheScreen();
});
