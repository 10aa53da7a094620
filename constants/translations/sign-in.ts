import { bilingual } from './bilingual';

export const signIn = bilingual(
  {
    subtitle: 'Sign in to get your plans',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Sign in',
    missing: 'Enter your e-mail and password',
    wrong: 'Wrong e-mail or password',
    connectFirst: 'Connect to sign in the first time',
    expired: 'Sign in again to sync. Your changes are kept on this device.',
  },
  {
    subtitle: 'Logga in för att hämta dina planer',
    email: 'E-post',
    password: 'Lösenord',
    showPassword: 'Visa lösenord',
    hidePassword: 'Dölj lösenord',
    submit: 'Logga in',
    missing: 'Ange e-post och lösenord',
    wrong: 'Fel e-post eller lösenord',
    connectFirst: 'Anslut för att logga in första gången',
    expired: 'Logga in igen för att synka. Dina ändringar finns kvar på enheten.',
  },
);
