import { ROLE_LABELS, roleAllows, type Ability } from '@insights/domain/roles';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useActiveCompanyIfAny } from '@/hooks/useActiveCompany';
import { useOwnedCompanies } from '@/hooks/team/useTeam';

const COMPANY_TASKS: Ability[] = ['manageCompany', 'importRecords', 'exportRecords'];

export function CompanyRows(): ReactNode {
  const { navigate } = useNavigation();
  const company = useActiveCompanyIfAny();
  const ownsAny = useOwnedCompanies().length > 0;
  const can = (ability: Ability): boolean => company !== null && roleAllows(company.role, ability);
  return (
    <>
      {COMPANY_TASKS.some(can) && (
        <RowGroup title="This company">
          {can('manageCompany') && (
            <LinkRow
              icon="storefront"
              label="Edit company"
              caption="Name, categories and the Tally link"
              onPress={() => navigate('EditCompany')}
            />
          )}
          {can('importRecords') && (
            <LinkRow
              icon="file-upload"
              label="Import"
              caption="Past days from a spreadsheet"
              onPress={() => navigate('Import')}
            />
          )}
          {can('exportRecords') && (
            <LinkRow
              icon="file-download"
              label="Export"
              caption="Daily records as a spreadsheet"
              onPress={() => navigate('Export')}
            />
          )}
        </RowGroup>
      )}
      <RowGroup title="Your companies">
        {company && (
          <LinkRow
            icon="swap-horiz"
            label="Switch company"
            caption={`${ROLE_LABELS[company.role]} in ${company.name}`}
            onPress={() => navigate('Companies')}
          />
        )}
        {ownsAny && <LinkRow icon="group" label="Team" caption="Who sees what" onPress={() => navigate('Team')} />}
        <LinkRow
          icon="add-business"
          label="New company"
          caption="Start one of your own"
          onPress={() => navigate('NewCompany')}
        />
      </RowGroup>
    </>
  );
}
