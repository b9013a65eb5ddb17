import { lastDays } from '@insights/domain/calendar';
import { financialYearOf } from '@insights/domain/financial-year';
import {
  dashboardSchema,
  monthlyQuerySchema,
  monthlySchema,
  trendQuerySchema,
  trendSchema,
} from '@insights/domain/schemas/reports';
import * as z from 'zod';
import { invalid } from '../errors';
import { COMPANY_PATH, companyParams as params, type Api } from '../http/api';
import type { Services } from '../services';
import { readDashboard } from './dashboard';
import { readMonthly } from './monthly';
import { createReplyCache } from './reply-cache';
import { encodeTrend, readTrend } from './trends';

export function reportRoutes(app: Api, { db, now }: Services): void {
  const sendReport = createReplyCache(now);

  app.get(
    `${COMPANY_PATH}/dashboard`,
    {
      config: { access: 'readFigures' },
      schema: { summary: 'The five KPIs, each beside last year', params, response: { 200: dashboardSchema } },
    },
    ({ admission: { company } }, reply) =>
      sendReport(reply, 'dashboard', async (today) =>
        z.encode(dashboardSchema, await readDashboard(db, company, today)),
      ),
  );

  app.get(
    `${COMPANY_PATH}/trends`,
    {
      config: { access: 'readFigures' },
      schema: {
        summary: 'Daily sales by category',
        params,
        querystring: trendQuerySchema,
        response: { 200: trendSchema },
      },
    },
    ({ admission: { company }, query: { days, to } }, reply) =>
      sendReport(reply, `trends ${days} ${to}`, async (today) => {
        if (to && to > today) throw invalid('A trend cannot end in the future.', 'to');
        return encodeTrend(await readTrend(db, company, lastDays(days, to ?? today)));
      }),
  );

  app.get(
    `${COMPANY_PATH}/monthly`,
    {
      config: { access: 'readReports' },
      schema: {
        summary: 'A financial year by month, beside the year before',
        params,
        querystring: monthlyQuerySchema,
        response: { 200: monthlySchema },
      },
    },
    ({ admission: { company }, query: { report, year } }, reply) =>
      sendReport(reply, `monthly ${report} ${year}`, async (today) => {
        const chosenYear = year ?? financialYearOf(today, company.fyStartMonth);
        return z.encode(monthlySchema, await readMonthly(db, company, report, chosenYear));
      }),
  );
}
