import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useCan } from '@/hooks/useActiveCompany';
import type { MonthChoice } from '../MonthStepper';
import { MonthJump } from './MonthJump';

export function DailyMenu({ onChange, ...choice }: MonthChoice): ReactNode {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const canImport = useCan('importRecords');
  const canExport = useCan('exportRecords');
  const goTo = (route: 'Trends' | 'Import' | 'Export') => (): void => {
    setOpen(false);
    navigation.navigate(route);
  };
  return (
    <>
      <IconButton icon="more-horiz" label="More for daily records" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Go to" onClose={() => setOpen(false)}>
          <MonthJump
            {...choice}
            onChange={(month) => {
              setOpen(false);
              onChange(month);
            }}
          />
          <RowGroup>
            <LinkRow icon="show-chart" label="Sales trends" onPress={goTo('Trends')} />
            {canImport && <LinkRow icon="upload-file" label="Import past days" onPress={goTo('Import')} />}
            {canExport && <LinkRow icon="file-download" label="Export records" onPress={goTo('Export')} />}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
