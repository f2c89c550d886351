import { isRosterOpen } from '@pinnie/rules/leagues';
import Clipboard from '@react-native-clipboard/clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useRuntime } from '../../../api';
import { Button, Card, IconButton, Row, Sheet, Stack, Text, toast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { shareLink } from '../../../services/shareLink';
import { colors, radius, space } from '../../../theme/theme';
import { useNow } from '../../../utils/useNow';

const QR_SIZE = 220;

const InviteCode = ({ team }) => (
  <Text variant="title" tone="accent" selectable style={styles.code} testID="invite-code">
    {team.inviteCode}
  </Text>
);

const QrSheet = ({ team, url, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('teams.invite.qrTitle', { team: team.name })} width={400} onClose={onClose}>
      <Stack align="center">
        <View role="img" aria-label={t('teams.invite.qrLabel', { url })} style={styles.qrCode}>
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

/** The invite as a code, a link and a QR code, for members and staff while the roster is open. */
const InviteCard = ({ team }) => {
  const { t } = useTranslation();
  const { serverUrl } = useRuntime();
  const format = useFormat();
  const now = useNow();
  const [isQrOpen, setQrOpen] = useState(false);
  if (!team.inviteCode || team.withdrawnAt || !isRosterOpen(team.league, now)) return null;

  const url = `${serverUrl}/join/${team.inviteCode}`;
  const deadline = format.shortDate(team.league.rosterDeadline ?? team.league.regCloses);
  const shareInvite = () => shareLink(t('teams.invite.message', { team: team.name, league: team.leagueName }), url);
  function copyCode() {
    Clipboard.setString(team.inviteCode);
    toast(t('teams.invite.copied'));
  }

  return (
    <Card>
      <Row>
        <Stack gap="none" grow>
          <Text variant="caption" tone="muted">
            {t('teams.invite.codeUntil', { date: deadline })}
          </Text>
          <InviteCode team={team} />
        </Stack>
        <IconButton filled icon="content-copy" label={t('teams.invite.copy')} onPress={copyCode} />
        <IconButton filled icon="qrcode" label={t('teams.invite.showQr')} onPress={() => setQrOpen(true)} />
      </Row>
      <Row wrap>
        <Button grow kind="secondary" icon="link-variant" label={t('teams.invite.share')} onPress={shareInvite} />
      </Row>
      {isQrOpen && <QrSheet team={team} url={url} onClose={() => setQrOpen(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  qrCode: { padding: space.xxl, borderRadius: radius.card, backgroundColor: colors.text },
});

export default InviteCard;
