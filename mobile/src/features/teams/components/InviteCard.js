import { isRosterOpen } from '@pinnie/rules/leagues';
import Clipboard from '@react-native-clipboard/clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../api';
import { Button, Card, IconButton, Row, Stack, Text, Toggle, toast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { shareLink } from '../../../services/shareLink';
import { useNow } from '../../../utils/useNow';
import InvitePlayersSheet from '../../recruiting/components/InvitePlayersSheet';
import { useTeamActions, useTeamRole } from '../teamsApi';
import InviteCode from './InviteCode';
import InviteQrSheet from './InviteQrSheet';

/** The invite as a code, a link and a QR code, for members and staff while the roster is open. */
const InviteCard = ({ team }) => {
  const { t } = useTranslation();
  const { serverUrl } = useRuntime();
  const format = useFormat();
  const now = useNow();
  const { canManage } = useTeamRole(team);
  const { updateTeam } = useTeamActions(team);
  const [isInviting, setInviting] = useState(false);
  const [isQrOpen, setQrOpen] = useState(false);
  if (!team.inviteCode || !isRosterOpen(team.league, now)) return null;

  const hasRoom = team.rosterSize < team.maxRoster;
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
      {hasRoom && (
        <Row>
          {canManage && <Button grow label={t('recruiting.invitePlayers')} onPress={() => setInviting(true)} />}
          <Button grow kind="secondary" label={t('teams.invite.share')} onPress={shareInvite} />
        </Row>
      )}
      {hasRoom && canManage && (
        <Toggle
          label={t('recruiting.lookingForPlayers')}
          hint={t('recruiting.lookingHint')}
          value={team.isRecruiting}
          onChange={isRecruiting => updateTeam({ isRecruiting })}
        />
      )}
      {isInviting && <InvitePlayersSheet team={team} onClose={() => setInviting(false)} />}
      {isQrOpen && <InviteQrSheet team={team} url={url} onClose={() => setQrOpen(false)} />}
    </Card>
  );
};

export default InviteCard;
