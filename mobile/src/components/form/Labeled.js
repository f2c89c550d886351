import Stack from '../Stack';
import Text from '../Text';

/** A control with its label above, and its error or hint below. `aside` stands at the label's end. */
const Labeled = ({ label, aside, hint, error, grow, children }) => (
  <Stack gap="xs" grow={grow}>
    {Boolean(label) && (
      <Text variant="label" tone="muted">
        {aside ? `${label} · ${aside}` : label}
      </Text>
    )}
    {children}
    {Boolean(error || hint) && (
      <Text variant="caption" tone={error ? 'loss' : 'muted'} role={error ? 'alert' : undefined}>
        {error || hint}
      </Text>
    )}
  </Stack>
);

export default Labeled;
