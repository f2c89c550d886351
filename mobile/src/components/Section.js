import { StyleSheet } from 'react-native';
import { sizes } from '../theme/theme';
import Row from './Row';
import Stack from './Stack';
import Tap from './Tap';
import Text from './Text';

/** A titled part of a screen. `link` is `{ label, to }` or `{ label, onPress }`; `aside` is anything else beside the title. */
const Section = ({ title, link, aside, children }) => (
  <Stack>
    <Row>
      <Text variant="heading" level={2} grow>
        {title}
      </Text>
      {aside}
      {link && (
        <Tap to={link.to} onPress={link.onPress} style={styles.link}>
          <Text variant="strong" tone="accent">
            {link.label}
          </Text>
        </Tap>
      )}
    </Row>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

export default Section;
