export const STYLE = `
* { box-sizing: border-box; margin: 0; }
body { min-height: 100dvh; display: grid; place-items: center; padding: 24px 16px; background: #f3f4f6; color: #1f2937;
  font: 16px/1.4 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
main { width: 100%; max-width: 400px; }
header { margin-bottom: 20px; text-align: center; color: #374151; }
header img { display: block; margin: 0 auto 8px; }
header strong { display: block; font-size: 24px; color: #2e78b7; }
section { display: grid; gap: 16px; padding: 24px; border-radius: 12px; background: #fff; box-shadow: 0 2px 4px #0000001a; }
form { display: grid; gap: 16px; }
h1 { font-size: 18px; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input, button { width: 100%; min-height: 48px; border-radius: 8px; font: inherit; }
input { padding: 0 12px; border: 1px solid #6b7280; background: #f9fafb; color: inherit; }
input[aria-invalid] { border: 2px solid #b91c1c; }
button { border: 0; background: #2e78b7; color: #fff; font-weight: 600; cursor: pointer; }
button:hover, button:active { background: #25629a; }
button:active, a:active { opacity: 0.8; }
:focus-visible { outline: 2px solid #1d4ed8; outline-offset: 2px; }
a { display: inline-flex; align-items: center; min-height: 44px; padding: 0 6px; color: #2e78b7; font-weight: 600; }
.note { margin-top: 4px; font-size: 14px; color: #6b7280; }
.note.problem { color: #b91c1c; }
.alert { padding: 12px; border-radius: 8px; background: #ffd7d7; color: #991b1b; }
.other { margin: -4px 0 -12px; text-align: center; color: #6b7280; }
footer { margin-top: 16px; text-align: center; font-size: 14px; color: #374151; }
`;
