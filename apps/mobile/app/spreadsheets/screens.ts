import { needs, SHEET } from '../screen-options';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const spreadsheetScreens = {
  Import: { screen: ImportScreen, linking: 'app/import', options: SHEET, layout: needs('importRecords') },
  Export: { screen: ExportScreen, linking: 'app/export', options: SHEET, layout: needs('exportRecords') },
};
