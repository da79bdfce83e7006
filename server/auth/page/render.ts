import escapeHtml from 'escape-html';
import { SCRIPT } from './script';
import { STYLE } from './style';
import { TEXTS, type Language, type TextKey } from './texts';

export type Field = 'displayName' | 'email' | 'password' | 'invite';
export type Problems = Partial<Record<Field | 'form', TextKey>>;

export interface FormView {
  language: Language;
  creating: boolean;
  fields: Field[];
  values: Partial<Record<Field, string>>;
  problems: Problems;
  /** The address of the other form. */
  otherUrl: string;
  needsInvite: boolean;
}

const ICON = '/app/icons/icon.svg';
const INPUT_ATTRIBUTES: Record<Field, string> = {
  displayName: 'autocomplete="name" autocapitalize="words"',
  // Not type="email": browsers rewrite accented domains, and refuse accented names that the server accepts.
  email: 'inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false"',
  password: 'type="password"',
  invite: 'autocomplete="off" autocapitalize="characters" spellcheck="false"',
};
const HINTS: Problems = { password: 'passwordHint', invite: 'inviteHint' };

export function renderForm(view: FormView): string {
  const { language, creating, fields, problems } = view;
  const texts = TEXTS[language];
  const title = creating ? texts.createAccount : texts.signIn;
  const focused = fields.find((field) => problems[field]) ?? fields.find((field) => !view.values[field]) ?? 'password';
  return renderPage(
    language,
    title,
    `${problems.form ? `<p class="alert" role="alert">${texts[problems.form]}</p>` : ''}
<form method="post" novalidate>
${fields.map((field) => renderField(field, view, field === focused)).join('\n')}
<button>${title}</button>
</form>
<p class="other">${creating ? texts.haveAccount : texts.newHere}
<a href="${escapeHtml(view.otherUrl)}">${creating ? texts.signIn : texts.createAccount}</a></p>
${view.needsInvite ? `<script>${SCRIPT}</script>` : ''}`,
    creating ? '' : `<footer>${texts.forgotten}</footer>`,
  );
}

export function renderBadLink(language: Language): string {
  return renderPage(language, TEXTS[language].cannotSignIn, `<p>${TEXTS[language].badLink}</p>`);
}

function renderField(field: Field, { language, creating, values, problems }: FormView, focused: boolean): string {
  const texts = TEXTS[language];
  const note = problems[field] ?? (creating && HINTS[field]);
  const attributes = [
    INPUT_ATTRIBUTES[field],
    // A password is never written into a page.
    field === 'password'
      ? `autocomplete="${creating ? 'new' : 'current'}-password"`
      : `value="${escapeHtml(values[field] ?? '')}"`,
    problems[field] && 'aria-invalid="true"',
    note && `aria-describedby="${field}-note"`,
    focused && 'autofocus',
  ];
  return `<div><label for="${field}">${texts[field]}</label>
<input id="${field}" name="${field}" required ${attributes.filter(Boolean).join(' ')}>
${note ? `<p id="${field}-note" class="note${problems[field] ? ' problem' : ''}">${texts[note]}</p>` : ''}</div>`;
}

function renderPage(language: Language, title: string, content: string, footer: string = ''): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Weekboard</title>
<link rel="icon" href="${ICON}">
<style>${STYLE}</style>
</head>
<body><main>
<header><img src="${ICON}" alt="" width="56" height="56"><strong>Weekboard</strong>${TEXTS[language].tagline}</header>
<section><h1>${title}</h1>
${content}
</section>${footer}
</main></body>
</html>`;
}
