import { momentLabel } from '@insights/domain/date-labels';
import type { Company } from '@insights/domain/schemas/companies';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { SERVER_URL } from '@/constants/config';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useNewConnectorSecret } from '@/hooks/useBalanceSheet';
import { problemOf } from '@/lib/api-error';
import { CopyRow } from './CopyRow';

function describeLink({ lastSyncAt, hasConnectorSecret, timeZone }: Company): string {
  if (lastSyncAt) return `Last synced ${momentLabel(lastSyncAt, timeZone)}.`;
  return hasConnectorSecret ? 'Waiting for the first sync.' : 'Not set up yet.';
}

export function ConnectorSection(): ReactNode {
  const company = useActiveCompany();
  const { data: secret, error, isPending, mutate } = useNewConnectorSecret(company.id);
  const [asking, setAsking] = useState(false);
  const create = (): void => {
    setAsking(false);
    mutate();
  };
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="section" role="heading">
          Tally connector
        </Text>
        <Text variant="secondary">
          {describeLink(company)} On the PC with Tally, &quot;insights-tally setup&quot; asks for these and the secret.
        </Text>
      </View>
      <CopyRow label="Server address" value={SERVER_URL ?? ''} />
      <CopyRow label="Company ID" value={company.id} />
      {error && <Notice tone="bad" message={problemOf(error)} />}
      {secret ? (
        <>
          <CopyRow label="Connector secret" value={secret} />
          <Notice tone="warning" message="The secret is shown only this once. Copy it before you leave this screen." />
        </>
      ) : (
        <Button
          look="tinted"
          icon="vpn-key"
          label={company.hasConnectorSecret ? 'Replace secret' : 'Create secret'}
          busy={isPending}
          onPress={company.hasConnectorSecret ? () => setAsking(true) : create}
        />
      )}
      {asking && (
        <ConfirmDialog
          danger
          title="Replace the secret?"
          message="The present secret stops working at once. Tally will not sync until you run setup again with the new one."
          confirmLabel="Replace"
          onConfirm={create}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
