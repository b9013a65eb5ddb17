import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useActiveCompany, useCan } from '@/hooks/useActiveCompany';
import { useToday } from '@/hooks/useToday';

/** The way in for a company that has no record yet. */
export function FirstDayCard(): ReactNode {
  const navigation = useNavigation();
  const today = useToday(useActiveCompany().timeZone);
  const canEnter = useCan('editDrafts');
  const canImport = useCan('importRecords');
  return (
    <Card className="gap-2">
      <Text variant="strong">No days entered yet</Text>
      <Text variant="secondary">The figures fill in as days are entered and closed.</Text>
      {canEnter && (
        <Button
          icon="add"
          label="Enter today's figures"
          className="mt-1"
          onPress={() => navigation.navigate('Record', { date: today })}
        />
      )}
      {canImport && (
        <Button look="plain" size="small" label="Import past days" onPress={() => navigation.navigate('Import')} />
      )}
    </Card>
  );
}
