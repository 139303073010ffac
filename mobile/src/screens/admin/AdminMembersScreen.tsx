import type { Application } from '@atiya/core/schemas/application';
import type { Member } from '@atiya/core/schemas/member';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SearchField } from '@/components/SearchField';
import { FilterChips } from '@/components/FilterChips';
import { useApplications } from '@/features/applications/applicationQueries';
import { DecidedApplicationRow } from '@/features/applications/DecidedApplicationRow';
import { useMembers } from '@/features/members/memberQueries';
import { MemberRow } from '@/features/members/MemberRow';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const GROUP_OPTIONS = [
  { value: 'accounts', label: 'Members' },
  { value: 'approved', label: 'Not signed up' },
  { value: 'rejected', label: 'Rejected' },
] as const;

const EMPTY_TITLES = {
  accounts: 'No members yet',
  approved: 'Everyone approved has signed up',
  rejected: 'No rejected applications',
};

function renderRow(item: Member | Application): ReactElement {
  return 'role' in item ? (
    <MemberRow member={item} />
  ) : (
    <DecidedApplicationRow application={item} />
  );
}

export function AdminMembersScreen(): ReactElement {
  const [group, setGroup] = useState<keyof typeof EMPTY_TITLES>('accounts');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const membersQuery = useMembers(search, group === 'accounts');
  const applicationsQuery = useApplications(group === 'accounts' ? null : group, search);
  const query = group === 'accounts' ? membersQuery : applicationsQuery;

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Members"
      isGrouped
      query={query}
      items={query.data}
      renderItem={renderRow}
      emptyState={
        search ? (
          <EmptyState
            icon="search-outline"
            title="Nobody matches"
            message="Try another spelling, or another of the three lists."
          />
        ) : (
          <EmptyState icon="people-outline" title={EMPTY_TITLES[group]} />
        )
      }
    >
      <SearchField
        placeholder="Name, email or number"
        value={searchText}
        onChange={setSearchText}
      />
      <FilterChips options={GROUP_OPTIONS} value={group} onChange={setGroup} />
    </ListScreenLayout>
  );
}
