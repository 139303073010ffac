import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useApplications } from '@/features/applications/applicationQueries';
import { DecidedApplicationRow } from '@/features/applications/DecidedApplicationRow';
import { useMembers } from '@/features/members/memberQueries';
import { MemberRow } from '@/features/members/MemberRow';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

type DecidedStatus = 'approved' | 'rejected';

type ListProps = { search: string; emptyState: ReactElement; children: ReactNode };

const LAYOUT_PROPS = { eyebrow: 'Admin', title: 'Members', isGrouped: true };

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

function AccountList({ search, ...listProps }: ListProps): ReactElement {
  const query = useMembers(search);

  return (
    <ListScreenLayout
      {...LAYOUT_PROPS}
      {...listProps}
      query={query}
      items={query.data}
      renderItem={(member) => <MemberRow member={member} />}
    />
  );
}

function ApplicationList({
  status,
  search,
  ...listProps
}: ListProps & { status: DecidedStatus }): ReactElement {
  const query = useApplications(status, search);

  return (
    <ListScreenLayout
      {...LAYOUT_PROPS}
      {...listProps}
      query={query}
      items={query.data}
      renderItem={(application) => <DecidedApplicationRow application={application} />}
    />
  );
}

export function AdminMembersScreen(): ReactElement {
  const [group, setGroup] = useState<'accounts' | DecidedStatus>('accounts');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  const listProps: ListProps = {
    search,
    emptyState: search ? (
      <EmptyState
        icon="search-outline"
        title="Nobody matches"
        message="Try another spelling, or another of the three lists."
      />
    ) : (
      <EmptyState icon="people-outline" title={EMPTY_TITLES[group]} />
    ),
    children: (
      <>
        <SearchField
          placeholder="Name, email or number"
          value={searchText}
          onChange={setSearchText}
        />
        <SegmentedControl options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      </>
    ),
  };

  if (group === 'accounts') return <AccountList {...listProps} />;
  return <ApplicationList status={group} {...listProps} />;
}
