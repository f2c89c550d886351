import { useRuntime } from '../../mobile/src/api';
import { List, ListRow, Pinnie, Section } from '../../mobile/src/components';
import { DEMO_PASSWORD, LOGINS } from '../demo/logins';

const TestLogins = () => {
  const { session } = useRuntime();
  return (
    <Section title="Test logins">
      <List>
        {LOGINS.map(({ email, displayName, description, jerseyNumber, jerseyColor }) => (
          <ListRow
            key={email}
            start={<Pinnie number={jerseyNumber} color={jerseyColor} />}
            title={displayName}
            subtitle={description}
            onPress={() => session.enter('/auth/login', { email, password: DEMO_PASSWORD })}
          />
        ))}
      </List>
    </Section>
  );
};

export default TestLogins;
