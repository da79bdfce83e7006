import { LIMITS } from '@/constants/limits';
import { PASSWORD_MAX_BYTES, PASSWORD_MIN_LENGTH } from '@/models/account';

const en = {
  tagline: 'Weekly work planning',
  signIn: 'Sign in',
  createAccount: 'Create account',
  displayName: 'Name',
  email: 'Email',
  password: 'Password',
  invite: 'Invite code',
  passwordHint: `At least ${PASSWORD_MIN_LENGTH} characters.`,
  inviteHint: 'The code, or the whole invite link. Ask your project planner for one.',
  newHere: 'New to Weekboard?',
  haveAccount: 'Already have an account?',
  forgotten: 'Forgot your password? Whoever runs this server can reset it.',
  cannotSignIn: 'This link cannot sign you in',
  badLink:
    'Go back to the app and try again. If it keeps happening, whoever runs this server should check its public address.',
  wrongCredentials: 'Wrong email or password.',
  tooManyAttempts: 'Too many wrong attempts. Wait 15 minutes, then try again.',
  serverFault: 'The server could not finish. Try again in a moment.',
  emailInvalid: 'Enter an email address, like name@example.com.',
  emailTaken: 'This email already has an account. Sign in instead.',
  inviteInvalid: 'Invite invalid. Ask your project planner for a new code.',
  nameRequired: 'Enter your name.',
  nameTooLong: `Use at most ${LIMITS.name} characters.`,
  nameInvalid: 'This name has a character that cannot be saved. Type it again.',
  passwordTooShort: `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
  passwordTooLong: `Use at most ${PASSWORD_MAX_BYTES} characters, or fewer with accents or emoji.`,
  passwordInvalid: 'This password has a character that cannot be saved. Type it again.',
};

export type TextKey = keyof typeof en;

const es: Record<TextKey, string> = {
  tagline: 'Planificación semanal del trabajo',
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  displayName: 'Nombre',
  email: 'Correo electrónico',
  password: 'Contraseña',
  invite: 'Código de invitación',
  passwordHint: `Al menos ${PASSWORD_MIN_LENGTH} caracteres.`,
  inviteHint: 'El código o el enlace de invitación completo. Pídeselo al planificador de tu proyecto.',
  newHere: '¿Primera vez en Weekboard?',
  haveAccount: '¿Ya tienes cuenta?',
  forgotten: '¿Olvidaste tu contraseña? Quien administra este servidor puede restablecerla.',
  cannotSignIn: 'Este enlace no sirve para iniciar sesión',
  badLink:
    'Vuelve a la aplicación e inténtalo de nuevo. Si se repite, quien administra este servidor debe revisar su dirección pública.',
  wrongCredentials: 'Correo o contraseña incorrectos.',
  tooManyAttempts: 'Demasiados intentos fallidos. Espera 15 minutos y vuelve a intentarlo.',
  serverFault: 'El servidor no pudo terminar. Inténtalo de nuevo en un momento.',
  emailInvalid: 'Escribe un correo electrónico, como nombre@ejemplo.com.',
  emailTaken: 'Este correo ya tiene una cuenta. Inicia sesión con él.',
  inviteInvalid: 'Invitación no válida. Pide otro código al planificador de tu proyecto.',
  nameRequired: 'Escribe tu nombre.',
  nameTooLong: `Usa como máximo ${LIMITS.name} caracteres.`,
  nameInvalid: 'Este nombre tiene un carácter que no se puede guardar. Escríbelo de nuevo.',
  passwordTooShort: `Usa al menos ${PASSWORD_MIN_LENGTH} caracteres.`,
  passwordTooLong: `Usa como máximo ${PASSWORD_MAX_BYTES} caracteres, o menos si lleva tildes o emojis.`,
  passwordInvalid: 'Esta contraseña tiene un carácter que no se puede guardar. Escríbela de nuevo.',
};

export const TEXTS = { en, es };
export type Language = keyof typeof TEXTS;

/** `wanted` is OpenID's `ui_locales` or an Accept-Language header: language tags, best first. */
export function pickLanguage(wanted: string): Language {
  const languages = wanted
    .toLowerCase()
    .split(/[ ,]+/)
    .map((tag) => tag.split(/[-_;]/)[0]);
  return languages.find((language): language is Language => Object.hasOwn(TEXTS, language)) ?? 'en';
}
