export default [
  { name: 'SsoStart', path: 'sso', access: 'guest', load: () => import('./screens/SsoStartScreen') },
  { name: 'SsoFinish', path: 'sso/finish', access: 'guest', load: () => import('./screens/SsoFinishScreen') },
];
