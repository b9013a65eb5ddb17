import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { TABULAR_FIGURES } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDrafts } from '@/hooks/records/useUnsent';
import { useCompanies } from '@/hooks/useCompanies';
import { partsOfDayKey, type DayForm } from '@/lib/draft-queue/formats';
import { filledFields } from '@/lib/records/day-form';
import { setActiveCompany } from '@/store/device';
import { DiscardTyping } from '../DiscardTyping';
import { NOT_SAVED } from '../statuses';
import { DayFrame } from './UnsentCard';

/** A half-typed day. It stays readable after access to its company has gone. */
export function TypedCard({ id, values }: { id: string; values: DayForm }): ReactNode {
  const navigation = useNavigation();
  const { typed } = useDrafts();
  const [asking, setAsking] = useState(false);
  const { companyId, date } = partsOfDayKey(id);
  const companies = useCompanies().data?.items;
  const company = companies?.find((candidate) => candidate.id === companyId);
  const unnamed = companies ? 'A company that you no longer have' : 'Its company has not loaded yet';
  const open = (): void => {
    setActiveCompany(companyId);
    navigation.navigate('Record', { date });
  };
  return (
    <DayFrame date={date} companyName={company?.name ?? unnamed} badge={NOT_SAVED}>
      <View>
        {filledFields(values).map(({ label, text }, place) => (
          <ValueRow key={place} divided label={label}>
            <Text variant="label" className="shrink" style={TABULAR_FIGURES}>
              {text}
            </Text>
          </ValueRow>
        ))}
        {values.note !== '' && <Text variant="secondary">Note: {values.note}</Text>}
      </View>
      <View className="flex-row gap-2">
        <Button look="outline" size="small" className="flex-1" label="Discard" onPress={() => setAsking(true)} />
        {company && <Button look="tinted" size="small" className="flex-1" label="Open day" onPress={open} />}
      </View>
      {asking && <DiscardTyping onConfirm={() => typed.drop(id)} onClose={() => setAsking(false)} />}
    </DayFrame>
  );
}
