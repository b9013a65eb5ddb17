import type { Company } from '@insights/domain/schemas/companies';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { shareExport } from '@/lib/spreadsheets/spreadsheet-calls';
import { toast } from '@/lib/toast';

type OwnedCompanyCardProps = { company: Company } & Pick<FieldProps, 'value' | 'error' | 'onChangeText'>;

/** A company that goes with the account: its export first, and then its name to type. */
export function OwnedCompanyCard({ company, ...input }: OwnedCompanyCardProps): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: () => shareExport(company, 'xlsx'), onError: toast.failure });
  return (
    <Card className="gap-3">
      <Text variant="strong">{company.name}</Text>
      {company.firstRecordDate !== null && (
        <Button
          look="tinted"
          icon="file-download"
          label="Export its records first"
          aria-label={`Export the records of ${company.name} first`}
          busy={isPending}
          onPress={() => mutate()}
        />
      )}
      <Field {...input} label={`Type "${company.name}" to confirm`} autoCapitalize="none" autoCorrect={false} />
    </Card>
  );
}
