import { Stack } from '../../../components';
import { useAttendance } from '../attendanceApi';
import AnswerButtons from './AnswerButtons';
import HeadcountLine from './HeadcountLine';

const AttendancePrompt = ({ game }) => {
  const myTeam = useAttendance(game).teams.find(team => team.myPlayer);
  if (!myTeam) return null;
  return (
    <Stack gap="sm">
      <HeadcountLine game={game} team={myTeam} />
      <AnswerButtons game={game} answer={myTeam.myPlayer.isAttending} />
    </Stack>
  );
};

export default AttendancePrompt;
