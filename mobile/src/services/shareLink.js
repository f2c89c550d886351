import { Share } from 'react-native';

export const shareLink = (message, url) => Share.share({ message: `${message} ${url}` });
