export default [
  {
    name: 'SchoolPicker',
    path: 'school',
    access: 'account',
    tab: 'me',
    load: () => import('./screens/SchoolPickerScreen'),
  },
];
