/** The part of a query's result that screens use. With a copy on the device it is never an error. */
export interface LocalResult<Data> {
  data: Data | undefined;
  isPending: boolean;
  isError: boolean;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function localResult<Data>(
  data: Data | undefined,
  source: Pick<LocalResult<unknown>, 'error' | 'isFetching' | 'refetch'>
): LocalResult<Data> {
  const error = data === undefined ? source.error : null;
  return {
    data,
    isPending: data === undefined && !error,
    isError: error !== null,
    error,
    isFetching: source.isFetching,
    refetch: source.refetch,
  };
}
