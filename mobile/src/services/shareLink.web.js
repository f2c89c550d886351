import Clipboard from '@react-native-clipboard/clipboard';
import { t } from 'i18next';
import { toast } from '../components/prompts';

export async function shareLink(_message, url) {
  Clipboard.setString(url);
  toast(t('common.linkCopied'));
}
