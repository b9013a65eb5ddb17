import { newCompanySchema } from '@insights/domain/schemas/companies';
import { useState, type ReactNode } from 'react';
import { CompanyFields } from '@/components/companies/CompanyFields';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useCompanyWrites } from '@/hooks/useCompanies';
import { useForm } from '@/hooks/useForm';
import { useOpenCompany } from '@/hooks/useOpenCompany';
import { blankCompany, toNewCompany } from '@/lib/company-form';
import { validateWith } from '@/lib/forms';
import { deviceTimeZone } from '@/lib/device/locale';

export function NewCompanyScreen(): ReactNode {
  const { create } = useCompanyWrites();
  const openCompany = useOpenCompany();
  const [initialValues] = useState(() => blankCompany(deviceTimeZone()));
  const form = useForm({
    initialValues,
    validate: validateWith(newCompanySchema, toNewCompany),
    submit: async (values) => openCompany((await create(toNewCompany(values))).id),
  });
  return (
    <Sheet title="New company" footer={<SubmitButton form={form} label="Create company" />}>
      <CompanyFields form={form} />
      <DiscardGuard form={form} />
    </Sheet>
  );
}
