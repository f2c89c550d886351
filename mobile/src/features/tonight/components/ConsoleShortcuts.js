const ConsoleShortcuts = () => null;

export default ConsoleShortcuts;
