export const listDemoScreens = async () => [];
