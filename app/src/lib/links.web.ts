export const linkPrefixes = (): string[] => [];

export const currentLink = (): string | null => location.href;

export const forgetLink = (): void => history.replaceState(null, '', '/app/');
