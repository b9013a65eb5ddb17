import type { Company } from '@insights/domain/schemas/companies';
import type { ReactNode } from 'react';
import { FieldFrame } from '@/components/ui/Field';
import { RowGroup, TickRow } from '@/components/ui/Rows';

/** Fewer are as quickly ticked one by one. */
const FEWEST_FOR_ALL = 4;

interface CompanyChoiceProps {
  companies: Company[];
  value: string[];
  error: string | undefined;
  onChange: (companyIds: string[]) => void;
}

export function CompanyChoice({ companies, value, error, onChange }: CompanyChoiceProps): ReactNode {
  return (
    <FieldFrame label="Companies to share" error={error}>
      <RowGroup>
        {companies.length >= FEWEST_FOR_ALL && (
          <TickRow
            label={`All ${companies.length} companies`}
            caption="Not those that you create later"
            value={value.length === companies.length}
            onChange={(ticked) => onChange(ticked ? companies.map(({ id }) => id) : [])}
          />
        )}
        {companies.map(({ id, name }) => (
          <TickRow
            key={id}
            label={name}
            value={value.includes(id)}
            onChange={(ticked) => onChange(ticked ? [...value, id] : value.filter((other) => other !== id))}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
