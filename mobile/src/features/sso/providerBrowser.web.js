export const PLATFORM = 'web';

export const openProviderPage = url => window.location.assign(url);
