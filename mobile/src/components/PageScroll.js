import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRuntime } from '../api/RuntimeContext';
import { colors, space } from '../theme/theme';

/** A screen's scroll view. It keeps the focused field above the keyboard and a dock of `dockHeight`, and pulls to refresh. */
const PageScroll = ({ dockHeight, ...props }) => {
  const { refresh } = useRuntime();
  const [isRefreshing, setRefreshing] = useState(false);
  const handleRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return (
    <KeyboardAwareScrollView
      bottomOffset={dockHeight + space.page}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.accent} />}
      {...props}
    />
  );
};

export default PageScroll;
