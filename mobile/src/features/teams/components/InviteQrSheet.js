import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Sheet, Stack, Text } from '../../../components';
import { colors, radius, space } from '../../../theme/theme';
import InviteCode from './InviteCode';

const QR_SIZE = 220;

const InviteQrSheet = ({ team, url, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('teams.invite.qrTitle', { team: team.name })} width={400} onClose={onClose}>
      <Stack align="center">
        <View accessible role="img" aria-label={t('teams.invite.qrLabel', { url })} style={styles.qrCode}>
          <QRCode value={url} size={QR_SIZE} />
        </View>
        <InviteCode team={team} />
        <Text tone="muted" align="center">
          {t('teams.invite.qrBody')}
        </Text>
      </Stack>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  qrCode: { padding: space.xxl, borderRadius: radius.card, backgroundColor: colors.text },
});

export default InviteQrSheet;
