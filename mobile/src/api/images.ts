import type {ImageSize} from '@amps/core';
import {skipToken, useQuery} from '@tanstack/react-query';
import {api} from './client';

const TIMEOUT_MS = 60_000;
const KEPT_IN_MEMORY_MS = 2 * 60 * 1000;
// A call takes only so many arguments.
const BYTES_PER_CALL = 8192;

/**
 * Images come through the API client because a browser's `img` cannot send the access token, and a
 * phone's cannot refresh it.
 */
export async function fetchImage(url: string, size: ImageSize): Promise<string> {
  const bytes = new Uint8Array(
    await api.get<ArrayBuffer>(url, {size}, {responseType: 'arraybuffer', timeout: TIMEOUT_MS}),
  );
  let binary = '';
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    binary += String.fromCharCode(...bytes.subarray(start, start + BYTES_PER_CALL));
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

interface ImageState {
  uri: string | undefined;
  failed: boolean;
  retry: () => void;
}

export function useImageUri(url: string | null | undefined, size: ImageSize): ImageState {
  const {data, isError, isPaused, isFetching, refetch} = useQuery({
    queryKey: ['image', url, size],
    queryFn: url ? () => fetchImage(url, size) : skipToken,
    staleTime: Infinity,
    gcTime: KEPT_IN_MEMORY_MS,
    // The system's HTTP cache may have it.
    networkMode: 'offlineFirst',
  });
  return {uri: data, failed: (isError && !isFetching) || isPaused, retry: () => void refetch()};
}
