import { needs, SHEET } from '../screen-options';

const Unbuilt = (): null => null;

export const spreadsheetScreens = {
  Import: { screen: Unbuilt, linking: 'app/import', options: SHEET, layout: needs('importRecords') },
  Export: { screen: Unbuilt, linking: 'app/export', options: SHEET, layout: needs('exportRecords') },
};
