import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, WaitingBadge } from '../../../components';
import { getAttendanceRecord } from '../attendanceApi';

const HeadcountLine = ({ game, team }) => {
  const { t } = useTranslation();
  const hasEnough = team.attendingCount >= team.requiredCount;
  const tone = hasEnough ? 'win' : 'attention';
  const values = { count: team.attendingCount, required: team.requiredCount };
  return (
    <Row>
      <Icon name={hasEnough ? 'account-check' : 'account-alert'} tone={tone} size={18} />
      <Text variant="caption" tone={tone} grow>
        {t(hasEnough ? 'attendance.enough' : 'attendance.notEnough', values)}
      </Text>
      {team.myPlayer && <WaitingBadge record={getAttendanceRecord(game)} />}
    </Row>
  );
};

export default HeadcountLine;
