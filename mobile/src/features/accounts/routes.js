import SignInScreen from './screens/SignInScreen';

export default [
  { name: 'SignIn', path: 'sign-in', access: 'guest', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', access: 'guest', load: () => import('./screens/SignUpScreen') },
  { name: 'ForgotPassword', path: 'forgot-password', access: 'guest', load: () => import('./screens/EmailCodeScreen') },
  { name: 'CodeSignIn', path: 'sign-in/code', access: 'guest', load: () => import('./screens/EmailCodeScreen') },
];
