import { useQuery } from '@tanstack/react-query';
import { LINK_LIFETIME } from '@domain/photo';
import { SECOND } from '@domain/time';
import { photoLink } from '@/api/photos';
import { useQueue } from '@/features/queue';
import { filesOf } from '@/features/queue/state';
import { photoFiles } from './files';

const FRESH_FOR = LINK_LIFETIME / 3;

/** The phone's own file while there is one, and otherwise a link. Undefined while loading; null if it cannot be had. */
export function usePhotoUri(photoId: string): string | null | undefined {
  const isLocal = useQueue((queue) => filesOf(queue).includes(photoId));
  const { data, isError } = useQuery({
    queryKey: ['photo', photoId, isLocal],
    queryFn: () => (isLocal ? photoFiles.uriOf(photoId) : photoLink(photoId)),
    placeholderData: (previous, query) => (query?.queryKey[1] === photoId ? previous : undefined),
    staleTime: FRESH_FOR,
    gcTime: FRESH_FOR,
    refetchInterval: ({ state }) => (state.status === 'error' ? 10 * SECOND : false),
  });
  return isError ? (data ?? null) : data;
}
