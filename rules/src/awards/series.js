// Each function here returns a measure's `getSeries(lines, achievement)`: its value after each line, oldest first.

function createSeries(getNextValue) {
  return (lines, achievement) => {
    let value = 0;
    return lines.map(line => {
      value = getNextValue(value, line, achievement);
      return value;
    });
  };
}

export const sumValues = getValue => createSeries((total, line, achievement) => total + getValue(line, achievement));

export const trackMaximum = getValue =>
  createSeries((maximum, line, achievement) => Math.max(maximum, getValue(line, achievement)));

export const countMatches = predicate => sumValues(line => (predicate(line) ? 1 : 0));

export const countConsecutive = predicate => createSeries((length, line) => (predicate(line) ? length + 1 : 0));

export function countDistinct(field, predicate = () => true) {
  return lines => {
    const values = new Set();
    return lines.map(line => (predicate(line) ? values.add(line[field]).size : values.size));
  };
}

/** Counts wins that directly follow at least `lossCount` consecutive losses. */
export function countWinsAfterLosses(lossCount) {
  return lines => {
    const losingStreaks = countConsecutive(line => line.result === 'loss')(lines);
    let count = 0;
    return lines.map((line, index) => {
      if (line.result === 'win' && losingStreaks[index - 1] >= lossCount) count += 1;
      return count;
    });
  };
}
