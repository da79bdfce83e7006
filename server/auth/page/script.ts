/**
 * Fills in the invite code from the address's fragment, which no proxy sees, and hands it on to the other form.
 * Without it the page works all the same, and the code is typed.
 */
export const SCRIPT = `
const field = document.getElementById('invite');
if (field && !field.value) field.value = new URLSearchParams(location.hash.slice(1)).get('invite') || '';
for (const link of document.links) link.hash = location.hash;
`;
