import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatMatchup } from '../../games/gameText';
import { attachTeams } from '../labels';
import Panel, { PanelRows } from './Panel';

/** The games that a change on campus has made impossible since the draft was generated. */
const ProblemsPanel = ({ editor, problems, onShowDate }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!problems.length) return null;

  const rows = problems.map(({ game, problem }) => ({
    key: game.id,
    title: formatMatchup(attachTeams(editor.board, game)),
    subtitle: `${format.date(game.startsAt)} · ${t(problem.key, problem.values)}`,
    onPress() {
      editor.selectGameId(game.id);
      onShowDate(game.date);
    },
  }));
  return (
    <Panel stripe="loss" title={t('schedule.problemCount', { count: problems.length })}>
      <Text tone="muted">{t('schedule.problemsBody')}</Text>
      <PanelRows rows={rows} />
    </Panel>
  );
};

export default ProblemsPanel;
