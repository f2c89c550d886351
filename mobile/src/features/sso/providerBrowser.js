import { Linking } from 'react-native';

export const PLATFORM = 'native';

/** Opens `url` in the system browser, from which the server returns to the app by a `pinnie://` link. */
export const openProviderPage = url => Linking.openURL(url);
