import { monthLabel } from '@insights/domain/date-labels';
import { financialYearMonths } from '@insights/domain/financial-year';
import type { ReactNode } from 'react';
import { Field } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import { CURRENCIES, TIME_ZONES } from '@/constants/regions';
import type { Form } from '@/hooks/useForm';
import type { CompanyValues } from '@/lib/company-form';
import { fieldError, textField } from '@/lib/forms';
import { deviceTimeZone } from '@/lib/device/locale';
import { CategoryFields } from './CategoryFields';

const MONTH_CHOICES = financialYearMonths(2000, 1).map((month, index) => ({
  value: index + 1,
  label: monthLabel(month, 'name'),
}));
const CURRENCY_CHOICES = Object.entries(CURRENCIES).map(([value, name]) => ({ value, label: `${value}, ${name}` }));

interface CompanyFieldsProps {
  form: Form<CompanyValues>;
  currencyFixed?: boolean;
}

export function CompanyFields({ form, currencyFixed = false }: CompanyFieldsProps): ReactNode {
  const zones = new Set([form.initialValues.timeZone, deviceTimeZone(), ...TIME_ZONES]);
  const choice = <Name extends 'fyStartMonth' | 'currency' | 'timeZone'>(name: Name) => ({
    value: form.values[name],
    error: fieldError(form, name),
    onChange: (value: CompanyValues[Name]) => void form.setFieldValue(name, value),
  });
  return (
    <>
      <Field {...textField(form, 'name')} label="Company name" autoCapitalize="words" />
      <CategoryFields form={form} />
      <Select {...choice('fyStartMonth')} label="Financial year starts in" choices={MONTH_CHOICES} />
      <Select
        {...choice('currency')}
        label="Currency"
        choices={CURRENCY_CHOICES}
        disabled={currencyFixed}
        hint={currencyFixed ? 'Fixed, since the company has figures in it.' : undefined}
      />
      <Select
        {...choice('timeZone')}
        label="Time zone"
        choices={[...zones].map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
        hint="Decides when the company's day begins and ends."
      />
    </>
  );
}
