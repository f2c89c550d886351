// A line is one player's part in one finished game. `result` is null if they were on the roster but did not play,
// and `teamResult` is always set. `teamScore` and `opponentScore` are null in a forfeit.

const FAIR_PLAY_RATING = 4;

export const hasPlayed = line => line.result !== null;
export const isWin = line => line.result === 'win';
export const isFairPlay = line => line.sportsmanship >= FAIR_PLAY_RATING;

/** A championship counts for the whole roster, whether or not they played in it. */
export const isChampionshipWin = line => line.isChampionship && line.onRoster && line.teamResult === 'win';
