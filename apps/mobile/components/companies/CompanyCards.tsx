import type { Company } from '@insights/domain/schemas/companies';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CompanyCard } from './CompanyCard';

interface CompanyCardsProps {
  companies: Company[];
  activeId: string | undefined;
  onOpen: (companyId: string) => void;
  onNew: () => void;
}

export function CompanyCards({ companies, activeId, onOpen, onNew }: CompanyCardsProps): ReactNode {
  const byName = [...companies].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <>
      {byName.map((company) => (
        <CompanyCard
          key={company.id}
          company={company}
          active={company.id === activeId}
          onPress={() => onOpen(company.id)}
        />
      ))}
      {companies.some(({ role }) => role === 'owner') && (
        <Button look="tinted" icon="add" label="New company" onPress={onNew} />
      )}
    </>
  );
}
