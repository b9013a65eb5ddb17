import { newCompanySchema } from '@insights/domain/schemas/companies';
import { listed } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConnectorSection } from '@/components/balance/ConnectorSection';
import { CompanyFields } from '@/components/companies/CompanyFields';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useCompanyWrites } from '@/hooks/useCompanies';
import { useForm } from '@/hooks/useForm';
import { removedBy, toCompanyChange, toNewCompany, valuesOf } from '@/lib/company-form';
import { validateWith } from '@/lib/forms';
import { toast } from '@/lib/toast';

export function EditCompanyScreen(): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompany();
  const { change } = useCompanyWrites();
  const [initialValues] = useState(() => valuesOf(company));
  const form = useForm({
    initialValues,
    validate: validateWith(newCompanySchema, toNewCompany),
    submit: async (values) => {
      await change(company.id, toCompanyChange(values));
      toast.done('Company saved');
      navigation.goBack();
    },
  });
  const removed = removedBy(form.values, company);
  const footer = (
    <>
      {removed.length > 0 && (
        <Notice message={`Past sales in ${listed(removed)} stay in every total, marked "(removed)".`} />
      )}
      <SubmitButton form={form} label="Save company" />
    </>
  );
  return (
    <Sheet title="Edit company" subtitle={company.name} footer={footer}>
      <CompanyFields form={form} currencyFixed={company.currencyFixed} />
      <ConnectorSection />
      <DiscardGuard form={form} />
    </Sheet>
  );
}
