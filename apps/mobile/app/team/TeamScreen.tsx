import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { TeamList } from '@/components/team/TeamList';
import { TeamListEnd } from '@/components/team/TeamListEnd';
import { AddButton } from '@/components/ui/AddButton';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { QueryPlaceholder, StaleNotice } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useActiveCompanyIfAny } from '@/hooks/useActiveCompany';
import { useOwnedCompanies, useTeam } from '@/hooks/team/useTeam';
import { rowsByPerson, rowsOfCompany, searchTeam } from '@/lib/team/team-rows';

const VIEWS = [
  { value: false, label: 'By person' },
  { value: true, label: 'By company' },
];

/** A smaller team is read at a glance. */
const FEWEST_TO_SEARCH = 8;

export function TeamScreen(): ReactNode {
  const navigation = useNavigation();
  const companies = useOwnedCompanies();
  const query = useTeam();
  const [byCompany, setByCompany] = useState(false);
  const [companyId, setCompanyId] = useState(useActiveCompanyIfAny()?.id);
  const [search, setSearch] = useState('');

  const team = query.data;
  const within = byCompany ? (companies.find(({ id }) => id === companyId) ?? companies[0]) : undefined;
  const rows = useMemo(() => {
    if (!team) return [];
    const found = searchTeam(team, search);
    return within ? rowsOfCompany(found, within.id) : rowsByPerson(found);
  }, [team, search, within]);
  const searchable = search !== '' || (team && team.members.length + team.invites.length >= FEWEST_TO_SEARCH);
  const invite = (): void => navigation.navigate('Invite', within && { companyId: within.id });

  const header = (
    <View className="gap-3">
      <StaleNotice query={query} />
      {within && (
        <Select
          label="Who can see"
          choices={companies.map(({ id, name }) => ({ value: id, label: name }))}
          value={within.id}
          onChange={setCompanyId}
        />
      )}
      {searchable && (
        <Field
          hideLabel
          label="Search the team"
          icon="search"
          placeholder="Name, email or number"
          autoCapitalize="none"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </View>
  );
  const footer = team ? (
    <TeamListEnd rows={rows} searching={search !== ''} subject={within?.name ?? 'your figures'} onInvite={invite} />
  ) : (
    <QueryPlaceholder query={query} />
  );
  return (
    <Screen
      title="Team"
      subtitle={
        team &&
        `${counted(team.members.length, 'person', 'people')} in ${counted(companies.length, 'company', 'companies')}`
      }
      leave="back"
      action={<IconButton icon="history" label="Access log" onPress={() => navigation.navigate('AccessLog')} />}
    >
      <UnderlinedTabs label="View" choices={VIEWS} value={byCompany} onChange={setByCompany} />
      <TeamList key={String(byCompany)} {...{ rows, companies, within, header, footer }} onRefresh={query.refetch} />
      <AddButton icon="person-add" label="Invite someone" onPress={invite} />
    </Screen>
  );
}
