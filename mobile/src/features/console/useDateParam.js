import { day } from '@pinnie/rules/validation';
import { useParam } from '../../navigation';

const dateSchema = day().required();

/** The screen's `date` URL parameter, or `fallback` when it is absent or not a valid `YYYY-MM-DD`. */
export function useDateParam(fallback) {
  const [date, setDate] = useParam('date');
  return [dateSchema.isValidSync(date) ? date : fallback, setDate];
}
