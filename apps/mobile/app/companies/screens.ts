import { needs, SHEET } from '../screen-options';
import { CompanyListScreen } from './CompanyListScreen';
import { EditCompanyScreen } from './EditCompanyScreen';
import { NewCompanyScreen } from './NewCompanyScreen';

export const companyScreens = {
  Companies: { screen: CompanyListScreen, linking: 'app/companies' },
  NewCompany: { screen: NewCompanyScreen, linking: 'app/new-company', options: SHEET },
  EditCompany: {
    screen: EditCompanyScreen,
    linking: 'app/edit-company',
    options: SHEET,
    layout: needs('manageCompany'),
  },
};
