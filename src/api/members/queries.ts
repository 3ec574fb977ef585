import { listMembers, type MemberRead } from '../../http/generated';
import type { OfflineFeature, StoreQuery } from '../definitions';
import { useStoreQuery } from '../useStoreQuery';

const membersQuery: StoreQuery<MemberRead[]> = {
  key: ['members'],
  fetch: request => listMembers(request),
};

export const membersFeature: OfflineFeature = {
  prefetch: cache => cache.fetchData(membersQuery),
};

export function useMembers(): MemberRead[] {
  return useStoreQuery(membersQuery).data ?? [];
}

/** The members who can take an order or a visit, technicians first. */
export function useAssignableMembers(): MemberRead[] {
  const members = useMembers();
  return [
    ...members.filter(member => member.role === 'technician'),
    ...members.filter(
      member => member.role === 'manager' || member.role === 'owner',
    ),
  ];
}
