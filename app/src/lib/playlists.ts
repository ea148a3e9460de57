/** A phone's player fetches its playlists itself. */
export const prefetchPlaylists: (id: string) => void = () => undefined;
