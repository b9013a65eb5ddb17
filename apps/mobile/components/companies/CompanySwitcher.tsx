import { ROLE_LABELS } from '@insights/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useCompanies } from '@/hooks/useCompanies';
import { setActiveCompany } from '@/store/device';
import { CompanyCards } from './CompanyCards';

function SwitcherDialog({
  activeId,
  onNew,
  onClose,
}: {
  activeId: string;
  onNew: () => void;
  onClose: () => void;
}): ReactNode {
  const companies = useCompanies().data?.items ?? [];
  return (
    <Dialog title="Companies" onClose={onClose}>
      <CompanyCards
        companies={companies}
        activeId={activeId}
        onOpen={(companyId) => {
          onClose();
          setActiveCompany(companyId);
        }}
        onNew={() => {
          onClose();
          onNew();
        }}
      />
    </Dialog>
  );
}

/** The list opens over the dashboard, which then has only its figures to redraw. */
export function CompanySwitcher(): ReactNode {
  const navigation = useNavigation();
  const { id, name, role } = useActiveCompany();
  const [open, setOpen] = useState(false);
  return (
    <>
      <TouchableCard
        label={`${name}, switch company`}
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-xl px-3 py-2"
      >
        <Icon name="storefront" colour="brandInk" />
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Badge label={ROLE_LABELS[role]} />
        <Icon name="unfold-more" />
      </TouchableCard>
      {open && (
        <SwitcherDialog activeId={id} onNew={() => navigation.navigate('NewCompany')} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
